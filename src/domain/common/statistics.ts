export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns null for an empty list. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns the population standard deviation, or null for an empty list. */
export function computeStandardDeviation(values: readonly number[]): number | null {
  const mean = computeMean(values);
  return mean === null
    ? null
    : Math.sqrt(computeSum(values.map(value => (value - mean) ** 2)) / values.length);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

export function roundToMultiple(value: number, multiple: number): number {
  return Math.round(value / multiple) * multiple;
}
