// A phone runs one copy of the app, which always owns the device storage.

export function claimStorage(_onClaimLost: () => void): () => void {
  return () => {};
}
