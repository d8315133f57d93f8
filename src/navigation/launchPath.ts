import * as Linking from 'expo-linking';

function readLaunchPath(): string | null {
  const launchUrl = Linking.getLinkingURL();
  if (!launchUrl) return null;

  // In `apapacho://reserva/1`, the first path segment parses as the host.
  const { protocol, host, pathname, search } = new URL(launchUrl);
  return `${protocol.startsWith('http') ? '' : host}${pathname}${search}`;
}

// Read at startup, because the sign-in screens replace the browser's URL with their own.
let launchPath = readLaunchPath();
let onboardingPath: string | null = null;

/** Returns the link that opened the app, until `clearLaunchPath` says it has been followed. */
export function getLaunchPath(): string | null {
  return onboardingPath ?? launchPath;
}

/** Sets the screen that follows profile setup. It takes precedence over the launch link. */
export function setOnboardingPath(path: string | null): void {
  onboardingPath = path;
}

export function clearLaunchPath(): void {
  launchPath = null;
}
