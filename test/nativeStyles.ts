import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { REPOSITORY_ROOT } from '../scripts/paths';

/** Compiles the classes as Metro does for a phone. Without this, Jest ignores `className`. */
export function enableNativeStyles(): void {
  const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'src/global.css'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  require('react-native-css-interop/dist/runtime/components');
}
