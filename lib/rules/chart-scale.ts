const ROUND_STEPS = [1, 2, 5, 10];
const TARGET_STEPS = 4;

/** Round values for an axis that spans zero and all of `values`, highest first. */
export function axisTicks(values: number[], smallestStep: number) {
  const highest = Math.max(0, ...values);
  const lowest = Math.min(0, ...values);
  const roughStep = Math.max((highest - lowest) / TARGET_STEPS, smallestStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= roughStep) ?? 10);

  const top = Math.max(Math.ceil(highest / step), 1);
  const bottom = Math.floor(lowest / step);
  return Array.from({ length: top - bottom + 1 }, (_, index) => (top - index) * step);
}
