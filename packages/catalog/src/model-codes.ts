/** Each pattern captures the part of a code key that a model's regional variants share. */
const CODE_FAMILY_PATTERNS = [
  /^sm([a-z]\d{3})/, // Samsung: SM-A546E
  /^(?!t\d{3}[a-z])([a-z]\d{3})[a-z]{0,4}$/, // Samsung without the prefix: A546E, but not TCL's T671H
  /^(?:gt)?([inps]\d{4})[a-z]?$/, // Samsung before 2014: GT-I9300
  /^((?:cph|rmx)\d{4})/, // Oppo and Realme: RMX3710TR
  /^(m?\d{4}[a-z\d]{3,5})[a-z]$/, // Xiaomi: 23117RA68G
  /^([a-z]{3}\d?[ln])(?:x\d|\d\d)[a-z]?$/, // Huawei and Honor: ANE-LX1
];

/** Code keys that cannot be part of a marketing name, whether or not the catalog has them. */
const UNAMBIGUOUS_CODE_PATTERN =
  /^((sm|gt)[a-z]\d{3}|(cph|rmx|[avx])\d{4}|m?\d{4}[a-z\d]{4,6}$|[a-z]{3}\d?[ln](x\d|\d\d)[a-z]?$)/;

/** Removes case, punctuation, a brand prefix, and a suffix such as "/DS" or "_TR". */
export function toCodeKey(code: string): string {
  return code.toLowerCase().replace(/^(samsung|huawei|tecno|infinix)[-_]|[/_].*|[^a-z\d]/g, '');
}

export function getCodeFamily(codeKey: string): string | undefined {
  return CODE_FAMILY_PATTERNS.map((pattern) => pattern.exec(codeKey)?.[1]).find(Boolean);
}

export function isUnambiguousCode(word: string): boolean {
  return UNAMBIGUOUS_CODE_PATTERN.test(toCodeKey(word));
}
