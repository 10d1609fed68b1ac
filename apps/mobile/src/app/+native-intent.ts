import { resolveSystemUrl } from '../features/links/resolve-links';

// expo-router calls this outside React, where `AppDependencies` is not available.
export function redirectSystemPath({ path }: { path: string }): string {
  return resolveSystemUrl(path, process.env.EXPO_PUBLIC_API_URL ?? '');
}
