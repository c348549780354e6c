import {
  COLOUR_NAMES,
  normalizeSearchText,
  type DeviceCondition,
  type DeviceType,
} from '@phone-shop/domain';

/** Folds case, diacritics, spaces and punctuation. A foreign currency symbol is significant. */
export function toKeyword(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\d$€£]/gu, '');
}

function indexKeywords<Value extends string>(phrases: Record<Value, string>): Map<string, Value> {
  const values = Object.keys(phrases) as Value[];
  return new Map(
    values.flatMap((value) => splitKeywords(phrases[value]).map((keyword) => [keyword, value])),
  );
}

export function splitKeywords(commaSeparatedPhrases: string): string[] {
  return commaSeparatedPhrases.split(',').map(toKeyword);
}

export const CONDITION_KEYWORDS = indexKeywords<DeviceCondition>({
  new: 'sıfır, yeni, 0, kapalı kutu, sıfır kapalı kutu, new, brand new, sealed',
  used: `ikinci el, 2. el, kullanılmış, sıfır ayarında, temiz, çok temiz, iyi, çok iyi, teşhir,
    used, second hand, 2nd hand, pre-owned, like new`,
  refurbished: 'yenilenmiş, refurbished, renewed',
});

export const DEVICE_TYPE_KEYWORDS = indexKeywords<DeviceType>({
  phone: 'telefon, cep telefonu, akıllı telefon, phone, smartphone',
  tablet: 'tablet',
  smart: 'akıllı cihaz, akıllı saat, saat, bileklik, smart device, smart watch, watch',
});

export const STATUS_KEYWORDS = indexKeywords({
  in_stock: 'stokta, stok, mevcut, var, satılık, satışta, vitrin, satılmadı, in stock, available',
  not_in_stock: `satıldı, satılmış, satılan, sevk edildi, stoktan düşüldü, stokta yok,
    sold, transferred, written off, out of stock`,
});

export const NEGATIVE_KEYWORDS = splitKeywords('0, yok, hayır, yanlış, no, none, false');

export const COLOUR_KEYWORDS = new Map(
  Object.entries(COLOUR_NAMES).flatMap(([colour, { tr, en }]) => [
    [toKeyword(tr), colour],
    [toKeyword(en), colour],
  ]),
);
