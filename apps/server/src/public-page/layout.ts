import { html, type Html, type Language } from '@phone-shop/domain';
import { STYLE_ELEMENT } from './styles';

interface PageContent {
  language: Language;
  title: string;
  previewTags?: Html;
  body: Html;
}

export function renderLayout({ language, title, previewTags, body }: PageContent): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${previewTags} ${STYLE_ELEMENT}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}
