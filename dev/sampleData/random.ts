import { v4 as createUuid } from 'uuid';

export type Random = ReturnType<typeof createRandom>;

/** A seeded generator (mulberry32), so that data sets and test ids are the same on every run. */
export function createRandom(seed: number) {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), 1 | state);
    value = (value + Math.imul(value ^ (value >>> 7), 61 | value)) ^ value;
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    generateId: () =>
      createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)) }),
  };
}
