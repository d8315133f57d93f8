export interface Notification {
  title: string;
  body: string;
  /** The app path that a tap opens. See `domain/links.ts`. */
  path: string;
}

/** The server's half of push notifications. The app's half registers the device. */
export interface Notifier {
  send(userId: string, message: Notification): Promise<void>;
}
