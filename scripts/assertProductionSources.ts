const NON_PRODUCT_PATH = /^\/?(dev|test|bench)\/|\.test\.tsx?$/;

/**
 * Throws if a bundle includes dev, test or benchmark code. `sourcePaths` are relative to the
 * repository root and must include `entryPath`, which proves that the list is the bundle's own.
 */
export function assertProductionSources(sourcePaths: string[], entryPath: string): void {
  if (!sourcePaths.includes(entryPath)) {
    throw new Error(`The bundle's sources do not include entryPath=${entryPath}`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) => NON_PRODUCT_PATH.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The production bundle includes ${forbiddenPaths.join(', ')}`);
  }
}
