import { getDeviceName, html, type Html, type Language } from '@phone-shop/domain';
import type { Listing } from './find-listing';
import { renderIcon } from './icons';
import { MESSAGES } from './messages';
import { getPhotoPath } from './urls';

/** Needs no script: the photos scroll with CSS snapping, and each thumbnail links to its photo. */
export function renderGallery(listing: Listing, language: Language): Html {
  const { labelCode, photoIds } = listing;
  const messages = MESSAGES[language];
  if (photoIds.length === 0) {
    return html`<div class="placeholder">${renderIcon(listing.type)}</div>`;
  }

  const hasSeveralPhotos = photoIds.length > 1;
  const figures = photoIds.map(
    (photoId, index) =>
      html`<figure id="photo-${index + 1}">
        <img
          src="${getPhotoPath(labelCode, photoId, 'file')}"
          alt="${getDeviceName(listing)}, ${messages.formatPhotoLabel(index + 1)}"
          loading="${index === 0 ? 'eager' : 'lazy'}"
        />
        ${hasSeveralPhotos && html`<figcaption>${index + 1} / ${photoIds.length}</figcaption>`}
      </figure>`,
  );
  const thumbnails = photoIds.map(
    (photoId, index) =>
      html`<a href="#photo-${index + 1}">
        <img
          src="${getPhotoPath(labelCode, photoId, 'thumbnail')}"
          alt="${messages.formatPhotoLabel(index + 1)}"
        />
      </a>`,
  );
  return html`<section aria-label="${messages.photos}">
    <div class="photos">${figures}</div>
    ${hasSeveralPhotos && html`<nav class="thumbnails">${thumbnails}</nav>`}
  </section>`;
}
