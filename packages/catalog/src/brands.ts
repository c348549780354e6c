export interface Brand {
  /** Words that identify the brand and may be left out of a model's name. */
  words: string[];
  /** Words of the parent brand, under which the registry and shops also list the models. */
  parentWords?: string[];
  /** The score of an exact name in a text without a brand. It is higher for common brands. */
  unbrandedScore?: number;
  /** The brand sells different devices as "X" and "X 5G", and the catalog may have only one. */
  requiresNetwork?: boolean;
}

/** In catalog order. */
export const BRANDS: Record<string, Brand> = {
  Apple: { words: ['apple'], unbrandedScore: 0.92 },
  Samsung: { words: ['samsung', 'galaxy'], unbrandedScore: 0.9 },
  Redmi: { words: ['redmi'], parentWords: ['xiaomi', 'mi'], unbrandedScore: 0.88 },
  Xiaomi: { words: ['xiaomi', 'mi'], unbrandedScore: 0.85 },
  Poco: { words: ['poco', 'pocophone'], parentWords: ['xiaomi'], unbrandedScore: 0.85 },
  Oppo: { words: ['oppo'] },
  Huawei: { words: ['huawei'] },
  Realme: { words: ['realme'] },
  Honor: { words: ['honor'], parentWords: ['huawei'] },
  Vivo: { words: ['vivo'] },
  Tecno: { words: ['tecno'], requiresNetwork: true },
  Infinix: { words: ['infinix'], requiresNetwork: true },
  TCL: { words: ['tcl'], requiresNetwork: true },
  'General Mobile': { words: ['general', 'mobile', 'gm'] },
  Casper: { words: ['casper', 'via'] },
  Reeder: { words: ['reeder'] },
  Vestel: { words: ['vestel', 'venus'] },
  Omix: { words: ['omix'] },
};

/** Identifies Apple, but only for its phones: "iphone 8" is not an iPad or a watch. */
export const IPHONE_WORD = 'iphone';

export function isBrandWord(word: string): boolean {
  return word === IPHONE_WORD || Object.values(BRANDS).some(({ words }) => words.includes(word));
}
