import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { REPOSITORY_ROOT } from '../scripts/paths';

/** Compiles the classes as Metro does for a phone. Without this, Jest ignores `className`. */
export function enableNativeStyles(): void {
  const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'src/global.css'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
    encoding: 'utf8',
  });
  setupAllComponents();
  // The library removes the registered styles before each test.
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
