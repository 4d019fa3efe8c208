export interface Reducible {
  handLoaded: boolean;
  noTailgate: boolean;
}

/** Each leaves this percentage of the truck's capacity. Both together multiply. */
export const REDUCTIONS = {
  noTailgate: { label: 'No solid tailgate', percent: 85 },
  handLoaded: { label: 'Hand-loaded', percent: 50 },
} as const satisfies Record<keyof Reducible, unknown>;

export function reductionsOf(truck: Reducible) {
  return (Object.keys(REDUCTIONS) as (keyof Reducible)[])
    .filter((name) => truck[name])
    .map((name) => REDUCTIONS[name]);
}
