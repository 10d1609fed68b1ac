import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** Trims `text`, unifies its line endings, and removes invisible characters and those that PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\u200b\ufeff\ud800-\udfff]/gu, '')
    .normalize()
    .trim();
}

export function truncateText(text: string, maxLength: number): string {
  // The cut can leave half of a surrogate pair.
  return text.length > maxLength ? cleanText(text.slice(0, maxLength)) : text;
}
