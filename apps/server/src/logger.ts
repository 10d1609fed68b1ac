import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

// Other properties can hold personal data: the `detail` of a PostgreSQL error quotes the row.
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}
