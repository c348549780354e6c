import { pino, type DestinationStream, type Logger } from 'pino';

// The default serializer copies every property, and a PostgreSQL error's `detail` holds row values.
function serializeError(error: Error & { code?: unknown }): object {
  const { name, message, code, stack } = error;
  const cause = error.cause instanceof Error ? serializeError(error.cause) : undefined;
  return { type: name, message, code, stack, cause };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
