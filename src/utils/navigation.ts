import { router } from 'expo-router';

/** Pops the stack, or opens the root route when a link opened the screen without history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
