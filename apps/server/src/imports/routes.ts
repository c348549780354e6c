import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../server-context';

export function registerImportRoutes(_app: FastifyInstance, _server: ServerContext): void {}
