import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns the only source of randomness of a run. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);

  function pickInteger(min: number, max: number) {
    return uniformInt(generator, min, max);
  }

  function pickBoolean(truePercent = 50) {
    return pickInteger(1, 100) <= truePercent;
  }

  /** Returns undefined if `items` is empty. */
  function pickItem<const Item>(items: readonly Item[]) {
    return items[pickInteger(0, Math.max(0, items.length - 1))];
  }

  function pickWeighted<Item>(entries: readonly (readonly [item: Item, weight: number])[]) {
    const totalWeight = entries.reduce((total, [, weight]) => total + weight, 0);
    let remainingWeight = pickInteger(1, totalWeight);
    for (const [item, weight] of entries) {
      remainingWeight -= weight;
      if (remainingWeight <= 0) {
        return item;
      }
    }
  }

  function createBytes(byteCount: number) {
    return Uint8Array.from({ length: byteCount }, () => pickInteger(0, 255));
  }

  function createId() {
    const hex = Buffer.from(createBytes(16)).toString('hex');
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  return { pickInteger, pickBoolean, pickItem, pickWeighted, createBytes, createId };
}

export type Random = ReturnType<typeof createRandom>;
