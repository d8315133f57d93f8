/** A browser keeps images only in its HTTP cache, which a page cannot clear. */
export async function clearImageCaches(): Promise<void> {}
