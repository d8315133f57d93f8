/** The app's half of push notifications. The server's half sends them. */
export interface Notifier {
  /** Routes the signed-in user's notifications to this device. */
  register(): Promise<void>;
  /** Stops them, before sign-out. */
  unregister(): Promise<void>;
}
