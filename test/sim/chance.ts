import { hash } from 'node:crypto';

/** Seeded randomness. Each actor has a stream of its own, so none disturbs another's draws. */
export function createChance(seed: string) {
  let draws = 0;
  const hex = () => hash('sha256', `${seed}:${draws++}`);
  const fraction = () => parseInt(hex().slice(0, 12), 16) / 16 ** 12;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    odds: (probability: number) => fraction() < probability,
    pick: <T>(choices: readonly T[]): T => choices[between(0, choices.length - 1)]!,
    uuid: () => hex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-a$4-$5'),
    fork: (name: string) => createChance(`${seed}/${name}`),
  };
}
export type Chance = ReturnType<typeof createChance>;
