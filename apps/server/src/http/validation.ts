import { createValidationError } from '@salon/api/errors';
import { type, type Type } from 'arktype';

/** Returns the parsed `value`, or throws a validation error that names each invalid field, or else `rootName`. */
export function parseInput<Schema extends Type>(schema: Schema, value: unknown, rootName: string): Schema['infer'] {
  // arktype accepts an array or a buffer for an object schema whose keys are all optional.
  if (Array.isArray(value) || Buffer.isBuffer(value)) throw createValidationError({ [rootName]: 'must be an object' });

  const result = schema(value);
  if (result instanceof type.errors) {
    const entries = [...result].map(
      ({ path, expected }) => [path.join('.') || rootName, `must be ${expected}`] as const,
    );
    throw createValidationError(Object.fromEntries(entries));
  }
  return result;
}
