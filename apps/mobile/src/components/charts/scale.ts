export interface Scale {
  step: number;
  /** Steps above and below zero, which is always on the axis. */
  above: number;
  below: number;
}

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_STEPS = 4;

/** Round steps that hold every value. `smallestStep` keeps an all-zero chart drawable. */
export function scaleFor(values: readonly (number | null)[], smallestStep: number): Scale {
  const known = values.filter(value => value !== null);
  const highest = Math.max(0, ...known);
  const lowest = Math.min(0, ...known);
  const rough = Math.max((highest - lowest) / MOST_STEPS, smallestStep);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = (ROUND_STEPS.find(round => round * magnitude >= rough) ?? 10) * magnitude;
  return {
    step,
    above: Math.max(1, Math.ceil(highest / step)),
    below: Math.ceil(Math.abs(lowest) / step),
  };
}

/** From the top of the axis down. */
export const ticksOf = ({ step, above, below }: Scale): number[] =>
  Array.from({ length: above + below + 1 }, (_, index) => (above - index) * step);

/** The labels that fit side by side, taken from the last one backwards. */
export function labelsThatFit(centres: readonly number[], labelWidth: number): Set<number> {
  const shown = new Set<number>();
  let limit = Infinity;
  for (const [index, centre] of [...centres.entries()].reverse()) {
    if (centre <= limit) {
      shown.add(index);
      limit = centre - labelWidth;
    }
  }
  return shown;
}
