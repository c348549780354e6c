import {
  DISPLAY_NAMES,
  formatColour,
  formatStorage,
  getBusinessDate,
  html,
  type Html,
  type Language,
} from '@phone-shop/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/tr.js';
import type { Listing } from './find-listing';
import { MESSAGES } from './messages';

const SPECIFICATION_NAMES = [
  'condition',
  'storage',
  'colour',
  'batteryHealth',
  'replacedParts',
  'warranty',
] as const;

/** The text of each specification, or null if it was not recorded. */
export type Specifications = Record<(typeof SPECIFICATION_NAMES)[number], string | null>;

export function isUnderWarranty({ warrantyEnd }: Listing, now: Date): boolean {
  return warrantyEnd !== null && warrantyEnd >= getBusinessDate(now);
}

export function formatSpecifications(
  listing: Listing,
  language: Language,
  now: Date,
): Specifications {
  const { storageGb, colour, batteryHealthPercent, warrantyEnd } = listing;
  const messages = MESSAGES[language];
  return {
    condition: DISPLAY_NAMES[language].deviceConditions[listing.condition],
    storage: storageGb === null ? null : formatStorage(storageGb),
    colour: colour === null ? null : formatColour(colour, language),
    batteryHealth:
      batteryHealthPercent === null ? null : messages.formatPercent(batteryHealthPercent),
    replacedParts: listing.replacedParts,
    warranty: isUnderWarranty(listing, now)
      ? messages.formatWarrantyEnd(dayjs(warrantyEnd).locale(language).format('D MMMM YYYY'))
      : messages.noWarranty,
  };
}

export function renderSpecifications(specifications: Specifications, language: Language): Html {
  const messages = MESSAGES[language];
  const rows = SPECIFICATION_NAMES.filter((name) => specifications[name]).map(
    (name) =>
      html`<div>
        <dt>${messages[name]}</dt>
        <dd>${specifications[name]}</dd>
      </div>`,
  );
  return html`<h2>${messages.specifications}</h2>
    <dl>${rows}</dl>`;
}
