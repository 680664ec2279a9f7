import { router } from 'expo-router';

/** A screen that a link opened has no history, and is replaced with fallbackPath. */
export function navigateBack(fallbackPath = '/'): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackPath);
  }
}
