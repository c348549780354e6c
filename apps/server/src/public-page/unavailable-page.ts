import { html, type Html, type Language } from '@phone-shop/domain';
import { renderIcon } from './icons';
import { renderLayout } from './layout';
import { MESSAGES } from './messages';

/** The one page for a sold, unpublished or unknown label, which reveals nothing about the label. */
export function renderUnavailablePage(language: Language): Html {
  const { unavailableTitle, unavailableMessage } = MESSAGES[language];
  const body = html`<main class="unavailable">
    <span class="emblem">${renderIcon('tag')}</span>
    <h1>${unavailableTitle}</h1>
    <p class="muted">${unavailableMessage}</p>
  </main>`;
  return renderLayout({ language, title: unavailableTitle, body });
}
