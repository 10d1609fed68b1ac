import { type, type Out, type Type } from 'arktype';
import { reportError } from './validation-reason';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

const trimmedTextSchema = type('string').pipe((text, traversal) =>
  UNSTORABLE_CHARACTER.test(text) ? reportError(traversal, 'invalid_text') : text.trim(),
);

type TextSchema = Type<(text: string) => Out<string>>;

/** Creates a schema that trims text and then checks its length. */
export function createTextSchema(minLength: number, maxLength: number): TextSchema {
  return trimmedTextSchema.pipe(type.string.atLeastLength(minLength).atMostLength(maxLength));
}

/** Extends `schema` to accept `null` and blank text, which both parse to `null`. */
export function allowBlank(schema: TextSchema): Type<(text: string | null) => Out<string | null>> {
  return type('string | null')
    .pipe((text) => text?.trim() || null)
    .pipe(schema.or('null'));
}

export const MAX_NOTES_LENGTH = 2000;

export const notesSchema = createTextSchema(0, MAX_NOTES_LENGTH);

/** A random value in base64url. */
export const tokenSchema = type(/^[\w-]{1,100}$/);
