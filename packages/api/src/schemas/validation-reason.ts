import type { ArkError, Traversal } from 'arktype';

const EXPECTED_BY_REASON = {
  invalid_text: 'text without NUL characters or unpaired surrogates',
  invalid_email: 'an e-mail address',
  invalid_phone: 'a phone number with 9 to 15 digits',
  invalid_price: 'an amount in euros',
  invalid_slug: '3 to 30 characters of a-z, 0-9 and inner hyphens',
  reserved_slug: 'a slug that is not reserved',
  invalid_kvk_number: '8 digits',
  reversed_range: 'a range that ends after its start',
  overlapping_ranges: 'ranges that do not overlap',
  deposit_too_small: 'a deposit of 0 or at least 50 cents',
  invalid_percentage: 'a whole percentage of at most 100',
  processing_outside_service: 'a processing time that starts after the start of the service and ends within it',
};

/** Identifies a product-specific validation rule, so that a form can show its own translation of it. */
export type ValidationReason = keyof typeof EXPECTED_BY_REASON;

declare module 'arktype' {
  interface ArkEnv {
    meta(): { reason?: ValidationReason };
  }
}

/** Records a validation error for the current value, or for its property `fieldName`. */
export function reportError(traversal: Traversal, reason: ValidationReason, fieldName?: string): ArkError {
  const relativePath = fieldName === undefined ? [] : [fieldName];
  return traversal.error({ expected: EXPECTED_BY_REASON[reason], relativePath, meta: { reason } });
}

/** For `narrow`: accepts the value if `reason` is `null`, and otherwise reports the error. */
export function acceptUnless(traversal: Traversal, reason: ValidationReason | null, fieldName?: string): boolean {
  if (reason) reportError(traversal, reason, fieldName);
  return reason === null;
}
