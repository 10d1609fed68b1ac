import { router } from 'expo-router';

/** Goes back, or to the home screen when a link opened the current screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
