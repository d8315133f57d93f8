export async function countUnsentPoints(): Promise<number> {
  return 0;
}

export async function stopAndClearTracking(): Promise<void> {}
