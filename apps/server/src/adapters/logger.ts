import { pino, type DestinationStream, type Logger } from 'pino';

// The default serializer copies every property, and a PostgreSQL error's `detail` holds row values.
function serializeError(error: Error & { code?: unknown }): object {
  return { type: error.name, message: error.message, code: error.code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
