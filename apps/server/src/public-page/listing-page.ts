import {
  formatMoney,
  formatPhoneNumber,
  getDeviceName,
  html,
  normalizePhoneNumber,
  parseTurkishMobileNumber,
  type Html,
  type Language,
} from '@phone-shop/domain';
import type { Listing } from './find-listing';
import { renderGallery } from './gallery';
import { renderIcon } from './icons';
import { renderLayout } from './layout';
import { MESSAGES } from './messages';
import { formatSpecifications, isUnderWarranty, renderSpecifications } from './specifications';
import { getPagePath, getPhotoPath } from './urls';

interface PageOptions {
  language: Language;
  publicUrl: string;
  now: Date;
}

function joinDetails(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function renderPreviewTags(
  listing: Listing,
  subtitle: string,
  { language, publicUrl }: PageOptions,
): Html {
  const { labelCode, listPriceKurus, storeName } = listing;
  const [photoId] = listing.photoIds;
  const photoUrl = photoId && publicUrl + getPhotoPath(labelCode, photoId, 'file');
  const price = listPriceKurus === null ? null : formatMoney(listPriceKurus, language);
  return html`<meta property="og:type" content="website" />
    <meta property="og:site_name" content="${storeName}" />
    <meta property="og:title" content="${joinDetails(getDeviceName(listing), price)}" />
    <meta property="og:description" content="${joinDetails(subtitle, storeName)}" />
    <meta property="og:url" content="${publicUrl + getPagePath(labelCode)}" />
    <meta name="twitter:card" content="${photoUrl ? 'summary_large_image' : 'summary'}" />
    ${photoUrl && html`<meta property="og:image" content="${photoUrl}" />`}`;
}

function renderPrice({ listPriceKurus }: Listing, language: Language): Html {
  const { askForPrice, vatIncluded } = MESSAGES[language];
  if (listPriceKurus === null) {
    return html`<p class="price"><b>${askForPrice}</b></p>`;
  }
  return html`<p class="price">
    <strong>${formatMoney(listPriceKurus, language)}</strong>
    <span class="muted">${vatIncluded}</span>
  </p>`;
}

/** Returns null for a landline, which usually has no WhatsApp account. */
function renderWhatsAppLink(listing: Listing, { language, publicUrl }: PageOptions): Html | null {
  const mobileNumber = parseTurkishMobileNumber(listing.storePhone);
  if (!mobileNumber) {
    return null;
  }
  const pageUrl = publicUrl + getPagePath(listing.labelCode);
  const enquiry = MESSAGES[language].formatEnquiry(getDeviceName(listing), pageUrl);
  const url = `https://wa.me/${mobileNumber.slice(1)}?text=${encodeURIComponent(enquiry)}`;
  return html`<a href="${url}">${renderIcon('message')} WhatsApp</a>`;
}

export function renderListingPage(listing: Listing, options: PageOptions): Html {
  const { language, now } = options;
  const { storeName, storeCity, storePhone } = listing;
  const messages = MESSAGES[language];
  const specifications = formatSpecifications(listing, language, now);
  const subtitle = joinDetails(
    specifications.storage,
    specifications.colour,
    specifications.condition,
  );
  const warrantyBadge =
    isUnderWarranty(listing, now) && html`<span class="badge">${messages.underWarranty}</span>`;
  const callUrl = `tel:${normalizePhoneNumber(storePhone)}`;

  const body = html`<header>
      <span class="emblem">${renderIcon('store')}</span>
      <div>
        <strong>${storeName}</strong>
        <p class="muted">${joinDetails(storeCity, formatPhoneNumber(storePhone))}</p>
      </div>
    </header>
    <main class="listing">
      ${renderGallery(listing, language)}
      <section>
        <p class="badges"><span class="badge success">${messages.inStock}</span>${warrantyBadge}</p>
        <h1>${getDeviceName(listing)}</h1>
        <p class="subtitle muted">${subtitle}</p>
        ${renderPrice(listing, language)}
        <div class="actions">
          <a href="${callUrl}">${renderIcon('call')} ${messages.call}</a>
          ${renderWhatsAppLink(listing, options)}
        </div>
        ${renderSpecifications(specifications, language)}
      </section>
    </main>`;
  return renderLayout({
    language,
    title: joinDetails(getDeviceName(listing), storeName),
    previewTags: renderPreviewTags(listing, subtitle, options),
    body,
  });
}
