import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSortedList } from './sorted-list';

const step = fc.record({
  group: fc.nat(9),
  values: fc.uniqueArray(fc.nat(30), { maxLength: 5 }),
  budget: fc.nat(4),
  isRead: fc.boolean(),
});

test('however changes, slices and reads interleave, the list ends as a plain sort would', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const groups = new Map<string, number[]>();
      const list = createSortedList<number>({
        groups: () => [...groups.keys()],
        read: (group, hasTime) => (hasTime() ? groups.get(group)! : null),
        compare: (a, b) => a - b,
      });
      for (const { group, values, budget, isRead } of steps) {
        groups.set(
          String(group),
          values.map((value) => value * 10 + group),
        );
        list.touch(String(group));
        let left = budget;
        list.work(() => left-- > 0);
        if (isRead) list.items();
      }
      list.work(() => true);
      expect(list.items()).toEqual([...groups.values()].flat().sort((a, b) => a - b));
      expect(list.items()).toBe(list.items());
    }),
  );
});
