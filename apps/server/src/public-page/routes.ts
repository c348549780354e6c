import accepts from '@fastify/accepts';
import {
  DomainError,
  FILE_VARIANTS,
  LANGUAGES,
  type FileVariant,
  type Language,
} from '@phone-shop/domain';
import type { FastifyInstance } from 'fastify';
import { readDocumentFile } from '../documents/document-files';
import type { ServerContext } from '../server-context';
import { findListing } from './find-listing';
import { renderListingPage } from './listing-page';
import { renderUnavailablePage } from './unavailable-page';
import { getPagePath, getPhotoPath } from './urls';

// A cached page or photo would still show a device after its sale.
const RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex',
  'content-security-policy':
    "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'",
};

function registerPageRoute(app: FastifyInstance, server: ServerContext): void {
  app.get<{ Params: { labelCode: string } }>(getPagePath(':labelCode'), async (request, reply) => {
    const language: Language = request.language([...LANGUAGES]) === 'en' ? 'en' : 'tr';
    const listing = await findListing(server.database, request.params.labelCode);

    reply
      .headers(RESPONSE_HEADERS)
      .header('vary', 'accept-language')
      .type('text/html; charset=utf-8');
    if (!listing) {
      return reply.code(404).send(renderUnavailablePage(language).toString());
    }
    const options = { language, publicUrl: server.config.publicUrl, now: server.clock.getNow() };
    return reply.send(renderListingPage(listing, options).toString());
  });
}

function registerPhotoRoute(
  app: FastifyInstance,
  server: ServerContext,
  variant: FileVariant,
): void {
  app.get<{ Params: { labelCode: string; photoId: string } }>(
    getPhotoPath(':labelCode', ':photoId', variant),
    async ({ params: { labelCode, photoId } }, reply) => {
      const listing = await findListing(server.database, labelCode);
      if (!listing?.photoIds.includes(photoId)) {
        throw new DomainError('NOT_FOUND', 'The photo does not exist or is not public');
      }
      const key = { storeId: listing.storeId, documentId: photoId };
      const content = await readDocumentFile(server, key, variant);
      return reply
        .headers(RESPONSE_HEADERS)
        .header('cross-origin-resource-policy', 'cross-origin')
        .type('image/jpeg')
        .send(content);
    },
  );
}

export function registerPublicPageRoutes(app: FastifyInstance, server: ServerContext): void {
  app.register(accepts);
  registerPageRoute(app, server);
  for (const variant of FILE_VARIANTS) {
    registerPhotoRoute(app, server, variant);
  }
}
