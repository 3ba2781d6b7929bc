/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createSeededRandom(seed: number): RandomSource {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Returns a uniform value in [-amplitude, amplitude). */
export function sampleNoise(random: RandomSource, amplitude: number): number {
  return (random() * 2 - 1) * amplitude;
}
