const DEFAULT_RUN_COUNT = 200;
const DEFAULT_SEED = 1;

/** fast-check's parameters. A longer run with other cases: PROPERTY_RUN_COUNT=10000 PROPERTY_SEED=2 npx jest Property */
export const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? DEFAULT_RUN_COUNT),
  seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
};
