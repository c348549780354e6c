import {
  DEVICE_CONDITIONS,
  DISPLAY_NAMES,
  formatColour,
  formatMoney,
  formatPhoneNumber,
  formatStorage,
  getDeviceName,
  toIstanbulTime,
  type DeviceRow,
  type Language,
} from '@phone-shop/domain';
import type { ServerContext } from '../server-context';
import { EXPORT_MESSAGES } from './messages';

/** Keeps the text below the 65,536 characters of a WhatsApp message. */
const MAX_OFFER_COUNT = 500;
const OFFER_COLUMNS = [
  'brand',
  'modelText',
  'storageGb',
  'colour',
  'condition',
  'listPriceKurus',
  'searchText',
] as const;

type Offer = Pick<DeviceRow, (typeof OFFER_COLUMNS)[number]>;

function formatOffer(offer: Offer, language: Language): string {
  const { storageGb, colour, listPriceKurus } = offer;
  const details = [
    getDeviceName(offer),
    storageGb && formatStorage(storageGb),
    colour && formatColour(colour, language),
  ];
  const price = listPriceKurus
    ? formatMoney(listPriceKurus, language)
    : EXPORT_MESSAGES[language].priceList.noPrice;
  return `• ${details.filter(Boolean).join(' ')} – ${price}`;
}

/** Lists identical devices once. Returns an empty string if no device is in stock. */
export async function buildPriceList(
  { database, clock }: ServerContext,
  storeId: string,
  language: Language,
): Promise<string> {
  const { priceList } = EXPORT_MESSAGES[language];
  const { deviceConditions } = DISPLAY_NAMES[language];
  const store = await database
    .selectFrom('store')
    .select(['name', 'phone'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  const offers = await database
    .selectFrom('device')
    .select(OFFER_COLUMNS)
    .distinct()
    .where('storeId', '=', storeId)
    .where('status', '=', 'in_stock')
    .where('deletedAt', 'is', null)
    .orderBy('searchText')
    .orderBy('storageGb')
    .orderBy('listPriceKurus')
    .limit(MAX_OFFER_COUNT + 1)
    .execute();
  if (offers.length === 0) {
    return '';
  }

  const sections = DEVICE_CONDITIONS.flatMap((condition) => {
    const lines = offers
      .slice(0, MAX_OFFER_COUNT)
      .filter((offer) => offer.condition === condition)
      .map((offer) => formatOffer(offer, language));
    return lines.length > 0 ? [deviceConditions[condition], ...lines].join('\n') : [];
  });
  if (offers.length > MAX_OFFER_COUNT) {
    sections.push(priceList.truncated);
  }
  const date = toIstanbulTime(clock.getNow()).format('DD.MM.YYYY');
  const heading = `${store.name}\n${priceList.title} · ${date}`;
  return [heading, ...sections, formatPhoneNumber(store.phone)].join('\n\n');
}
