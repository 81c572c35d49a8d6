export interface SeededRandom {
  /** Uniform in [0, 1). */
  nextFloat(): number;
  /** Uniform integer in [min, max]. */
  nextInteger(min: number, max: number): number;
  nextNormal(mean: number, standardDeviation: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator for demo data, simulations and benchmarks. */
export function createSeededRandom(seed: number): SeededRandom {
  // The sine spreads consecutive seeds, whose sequences would otherwise be multiples of each other.
  let state = 1 + Math.floor((Math.abs(Math.sin(seed + 1) * 10_000) % 1) * (MODULUS - 2));
  const nextFloat = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFloat() * (max - min + 1));
  return {
    nextFloat,
    nextInteger,
    nextNormal: (mean, standardDeviation) =>
      mean +
      standardDeviation *
        Math.sqrt(-2 * Math.log(nextFloat())) *
        Math.cos(2 * Math.PI * nextFloat()),
    pickItem: items => items[nextInteger(0, items.length - 1)],
  };
}
