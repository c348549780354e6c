import { getImportUrlPath, MAX_FILE_BYTES, type ImportUploadResult } from '@phone-shop/domain';
import type { FastifyInstance } from 'fastify';
import { authorizeStoreRequest } from '../api/authorize-store-request';
import type { ServerContext } from '../server-context';
import { readSpreadsheet } from '../spreadsheets/read-spreadsheet';
import { saveUpload } from './upload-records';

function registerUploadRoute(app: FastifyInstance, server: ServerContext): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put<{ Body: Buffer | undefined }>(
    getImportUrlPath(':storeId'),
    {
      bodyLimit: MAX_FILE_BYTES,
      // Refuses an unauthorized request before its body is buffered.
      async preParsing(request) {
        await authorizeStoreRequest(server, request, 'owner');
      },
    },
    async (request): Promise<ImportUploadResult> => {
      const { storeId, membership } = await authorizeStoreRequest(server, request, 'owner');
      const result = await readSpreadsheet(request.body ?? Buffer.alloc(0));
      if ('refusal' in result) {
        return result;
      }
      const owner = { storeId, createdBy: membership.userId };
      return { uploadId: await saveUpload(server, owner, result.sheets) };
    },
  );
}

export function registerImportRoutes(app: FastifyInstance, server: ServerContext): void {
  // The plugin's scope confines the body parser to the upload route.
  app.register((scope, _options, done) => {
    registerUploadRoute(scope, server);
    done();
  });
}
