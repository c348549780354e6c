import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../server-context';

export function registerExportRoutes(_app: FastifyInstance, _server: ServerContext): void {}
