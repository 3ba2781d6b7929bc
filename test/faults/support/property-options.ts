/** `PROPERTY_RUN_COUNT` and `PROPERTY_SEED` select a longer run, or another one. */
export const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 200),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
};
