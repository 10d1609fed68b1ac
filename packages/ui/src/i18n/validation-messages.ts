import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ValidationReason } from '@salon/api/schemas/validation-reason';
import type { ArkError } from 'arktype';

export const MESSAGE_BY_REASON: Record<ValidationReason, MessageDescriptor> = {
  invalid_text: msg`This contains a character that can't be saved`,
  invalid_email: msg`Enter an e-mail address, such as name@example.com`,
  invalid_phone: msg`Enter a phone number with 9 to 15 digits`,
  invalid_price: msg`Enter an amount up to €1,000, such as 27.50`,
  invalid_slug: msg`Use 3 to 30 letters, digits or hyphens, with no hyphen at the start or end`,
  reserved_slug: msg`This address is reserved. Choose another one.`,
  invalid_kvk_number: msg`A KvK number has 8 digits`,
  reversed_range: msg`The end must be after the start`,
  overlapping_ranges: msg`These times overlap`,
  deposit_too_small: msg`A deposit must be at least €0.50`,
  invalid_percentage: msg`Enter a whole number up to 100`,
  processing_outside_service: msg`The processing time must fit inside the service`,
};

export function getValidationMessage(error: ArkError): MessageDescriptor {
  const reason = error.meta?.reason;
  if (reason) return MESSAGE_BY_REASON[reason];
  if (error.code === 'minLength' || error.code === 'required') return msg`Fill in this field`;
  if (error.code === 'maxLength') return msg`Use at most ${{ limit: error.rule }} characters`;
  if (error.code === 'min') return msg`Enter at least ${{ limit: error.rule }}`;
  if (error.code === 'max') return msg`Enter at most ${{ limit: error.rule }}`;
  if (error.code === 'divisor') return msg`Enter a whole number`;
  return msg`Check this field`;
}
