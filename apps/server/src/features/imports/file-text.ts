import { isUtf8 } from 'node:buffer';
import { stripVTControlCharacters } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

// Control characters other than tab and newline, zero-width spaces, and unpaired surrogates.
const INVISIBLE_CHARACTERS = /(?![\t\n])[\p{Cc}\u200b\ufeff\p{Cs}]/gu;

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

export function unifyLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** A text file can contain a stray control character. Binary data has more than one in twenty. */
export function isBinaryData(text: string): boolean {
  const sample = text.slice(0, 1000);
  return (sample.match(INVISIBLE_CHARACTERS)?.length ?? 0) > sample.length / 20;
}

/** Trims `text`, unifies its line endings and accents, and removes invisible characters. */
export function cleanText(text: string): string {
  return unifyLineEndings(stripVTControlCharacters(text)).replace(INVISIBLE_CHARACTERS, '').normalize().trim();
}

export function truncateText(text: string, maxLength: number): string {
  // The cut can leave half of a surrogate pair.
  return text.length > maxLength ? cleanText(text.slice(0, maxLength)) : text;
}
