import { recordIdOf, type Fact } from '@debris/core/facts/fact';
import { getNameKey } from '@debris/core/trucks/summary';
import type { KeyValueStore } from '../ports/storage';
import { parseStored } from '../storage/section';

type Entry = [name: string, truckIds: string[]];

function listNames(fact: Fact): string[] {
  if (fact.type === 'certified') return [getNameKey(fact.truckNumber), getNameKey(fact.plate)];
  return fact.type === 'tagBound' ? [fact.tagUid] : [];
}

/** Numbers, plates and tag UIDs share prefixes, but their last characters spread evenly. */
const getShardKey = (name: string) => name.charCodeAt(name.length - 1).toString();

/**
 * Truck ids by every number, plate and tag UID that they have had, so that a search reads few
 * records. It is sharded, because parsing the names of 2,000 trucks takes half a frame.
 */
export function openTruckNameIndex(store: KeyValueStore) {
  const shards = new Map<string, Map<string, string[]>>();

  function getShard(key: string): Map<string, string[]> {
    const shard = shards.get(key) ?? new Map(parseStored<Entry[]>(store.get(key)));
    shards.set(key, shard);
    return shard;
  }

  const findTruckIds = (name: string): string[] => getShard(getShardKey(name)).get(name) ?? [];

  return {
    findTruckIds,

    addFacts(facts: Fact[]): void {
      const changedKeys = new Set<string>();
      for (const fact of facts) {
        for (const name of listNames(fact)) {
          const key = getShardKey(name);
          getShard(key).set(name, [...new Set([...findTruckIds(name), recordIdOf(fact)])]);
          changedKeys.add(key);
        }
      }
      for (const key of changedKeys) store.set(key, JSON.stringify([...getShard(key)]));
    },

    clear(): void {
      shards.clear();
      for (const key of store.keys()) store.delete(key);
    },
  };
}
