// A browser runs no background task. `foregroundSampler.ts` records every point there.
export {};
