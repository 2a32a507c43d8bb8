import { type Font, loadSync } from 'opentype.js';

/** Text is drawn as outlines of the bundled font, so the output does not depend on system fonts. */
export function loadInterFont(weight: '500Medium' | '600SemiBold' | '900Black'): Font {
  return loadSync(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
}
