import { createHash } from 'node:crypto';
import { v4 as createUuidV4 } from 'uuid';

export type Random = ReturnType<typeof createRandom>;

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: number) {
  let counter = 0;

  function getBytes(): Buffer {
    counter += 1;
    return createHash('sha256').update(`${seed}:${counter}`).digest();
  }

  function getInteger(exclusiveMax: number): number {
    return getBytes().readUInt32BE() % exclusiveMax;
  }

  return {
    getInteger,
    getBoolean: (probability: number) => getInteger(1000) < probability * 1000,
    createId: () => createUuidV4({ random: getBytes() }),
    /** Returns undefined for an empty list. */
    pickOptional: <Item>(items: readonly Item[]): Item | undefined =>
      items[getInteger(Math.max(items.length, 1))],
    pick: <Item>(items: readonly [Item, ...Item[]]): Item =>
      items[getInteger(items.length)] ?? items[0],
  };
}
