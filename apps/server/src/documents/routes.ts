import {
  DomainError,
  FILE_VARIANTS,
  getDocumentOrThrow,
  getDocumentUrlPath,
  idSchema,
  MAX_FILE_BYTES,
  validateInput,
  type FileVariant,
  type StoreDocument,
} from '@phone-shop/domain';
import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';
import { object } from 'yup';
import { authenticateRequest } from '../auth/sessions';
import { getActiveMembershipOrThrow } from '../memberships/membership-records';
import type { ServerContext } from '../server-context';
import { readDocumentFile } from './document-files';
import { storeUpload } from './store-upload';

const ROUTE_PARAMETERS = { storeId: ':storeId', documentId: ':documentId' };
const parametersSchema = object({ storeId: idSchema.required(), documentId: idSchema.required() });

/** Returns the document that the URL names, if the caller is a member of its store. */
async function authorizeRequest(
  server: ServerContext,
  request: FastifyRequest,
): Promise<{ userId: string; document: StoreDocument }> {
  const { userId } = await authenticateRequest(server, request.headers.authorization);
  const { storeId, documentId } = validateInput(parametersSchema, request.params);
  const membership = await getActiveMembershipOrThrow(server.database, storeId, userId);
  const { database } = server;
  const document = await getDocumentOrThrow({ database, storeId, membership }, documentId);
  return { userId, document };
}

function registerUploadRoute(app: FastifyInstance, server: ServerContext): void {
  // The file's signature decides its type, so the Content-Type header selects no parser.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setErrorHandler((error) => {
    throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
      ? new DomainError('FILE_TOO_LARGE', `The file exceeds ${MAX_FILE_BYTES} bytes`)
      : error;
  });

  app.put<{ Body: Buffer | undefined }>(
    getDocumentUrlPath(ROUTE_PARAMETERS),
    {
      bodyLimit: MAX_FILE_BYTES,
      // Refuses an unauthorized request before its body is buffered.
      async preParsing(request) {
        await authorizeRequest(server, request);
      },
    },
    async (request, reply) => {
      const { userId, document } = await authorizeRequest(server, request);
      await storeUpload(server, userId, document, request.body ?? Buffer.alloc(0));
      return reply.code(204).send();
    },
  );
}

function registerDownloadRoute(
  app: FastifyInstance,
  server: ServerContext,
  variant: FileVariant,
): void {
  app.get(getDocumentUrlPath(ROUTE_PARAMETERS, variant), async (request, reply) => {
    const { document } = await authorizeRequest(server, request);
    const { id: documentId, storeId } = document;
    if (!document.isAccessible) {
      throw new DomainError(
        'FORBIDDEN',
        `documentId=${documentId} requires permission=${document.requiredPermission}`,
      );
    }
    if (document.uploadedAt === null) {
      throw new DomainError('NOT_FOUND', `documentId=${documentId} has no uploaded file`);
    }
    const content = await readDocumentFile(server, { storeId, documentId }, variant);
    return reply.type(document.mimeType).header('cache-control', 'no-store').send(content);
  });
}

export function registerDocumentRoutes(app: FastifyInstance, server: ServerContext): void {
  // The plugin's scope confines the body parser and the error handler to the upload route.
  app.register((scope, _options, done) => {
    registerUploadRoute(scope, server);
    done();
  });
  for (const variant of FILE_VARIANTS) {
    registerDownloadRoute(app, server, variant);
  }
}
