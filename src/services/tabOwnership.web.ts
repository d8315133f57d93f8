/** Tells every other tab that this one now owns the storage. Returns a function that stops listening. */
export function claimStorage(onClaimLost: () => void): () => void {
  const channel = new BroadcastChannel('storageOwner');
  channel.onmessage = onClaimLost;
  channel.postMessage('claim');
  return () => channel.close();
}
