import { Dimensions, Platform } from 'react-native';

/** react-native-web always reports a `fontScale` of 1. Screenshots set `data-font-scale` instead. */
export function installPreviewFontScale(): void {
  if (Platform.OS !== 'web') return;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
