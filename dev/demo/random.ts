import { parseImei } from '@phone-shop/domain';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are included. */
  getInteger: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    getInteger: (minimum, maximum) => uniformInt(generator, minimum, maximum),
    pickItem: <Item>(items: readonly Item[]) =>
      items[uniformInt(generator, 0, items.length - 1)] as Item,
  };
}

/** Appends the Luhn check digit to the first 14 digits of an IMEI. */
export function completeImei(digits: string): string {
  const candidates = Array.from({ length: 10 }, (_, checkDigit) => `${digits}${checkDigit}`);
  const imei = candidates.find(parseImei);
  if (!imei) {
    throw new Error(`digits=${digits} is not 14 digits`);
  }
  return imei;
}
