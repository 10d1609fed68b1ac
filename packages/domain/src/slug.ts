import { normalizeText } from './normalize-text';

export const MIN_SLUG_LENGTH = 3;
const MAX_SLUG_LENGTH = 30;
const RESERVED_SLUGS = ['www', 'app', 'api', 'admin'];

// URL parsers decode a host label that starts with `xn--` as Punycode.
const SLUG_PATTERN = /^(?!xn--)[a-z0-9][a-z0-9-]*[a-z0-9]$/;

export function normalizeSlug(text: string): string {
  return text.trim().toLowerCase();
}

export function findSlugError(slug: string): 'invalid_slug' | 'reserved_slug' | null {
  if (slug.length < MIN_SLUG_LENGTH || slug.length > MAX_SLUG_LENGTH || !SLUG_PATTERN.test(slug)) return 'invalid_slug';
  return RESERVED_SLUGS.includes(slug) ? 'reserved_slug' : null;
}

export function suggestSlug(businessName: string): string {
  return normalizeText(businessName)
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}
