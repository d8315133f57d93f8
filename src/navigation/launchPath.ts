import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

function parseLinkPath(url: string | null): string | null {
  if (!url) return null;

  // In `apapacho://reserva/1`, the first path segment parses as the host.
  const { protocol, host, pathname, search } = new URL(url);
  return `${protocol.startsWith('http') ? '' : host}${pathname}${search}`;
}

// Read at startup, because the sign-in screens replace the browser's URL with their own.
let launchPath = parseLinkPath(getLinkingURL());
let onboardingPath: string | null = null;

/** Returns the link that opened the app, until `clearLaunchPath` says it has been followed. */
export function getLaunchPath(): string | null {
  return onboardingPath ?? launchPath;
}

/** Sets the screen that follows profile setup. It takes precedence over the launch link. */
export function setOnboardingPath(path: string | null): void {
  onboardingPath = path;
}

/** Until it is unsubscribed, a link that arrives in the running app replaces the launch link. */
export function subscribeToLaunchLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    launchPath = parseLinkPath(url);
  });
  return () => subscription.remove();
}

export function clearLaunchPath(): void {
  launchPath = null;
}
