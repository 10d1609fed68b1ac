import { checkDepositRules, newServiceSchema, type Service } from '@salon/api/routes/services';
import { reportError } from '@salon/api/schemas/validation-reason';
import { DEPOSIT_TYPES } from '@salon/domain/deposit';
import type { Formatters } from '@salon/domain/formatters';
import { parsePriceCents } from '@salon/domain/price';
import { type } from 'arktype';

const priceTextSchema = type('string').pipe(
  (text, traversal) => parseAmount(text) ?? reportError(traversal, 'invalid_price'),
);

export const serviceFormSchema = newServiceSchema
  .pick('name', 'durationMin')
  .merge({ priceCents: priceTextSchema, depositType: type.enumerated(...DEPOSIT_TYPES), depositValue: 'string' })
  .pipe((values, traversal) => {
    if (values.depositType === 'none') return { ...values, depositValue: 0 };

    const isFixed = values.depositType === 'fixed';
    const depositValue = isFixed ? parseAmount(values.depositValue) : parsePercentage(values.depositValue);
    if (depositValue === null)
      return reportError(traversal, isFixed ? 'invalid_price' : 'invalid_percentage', 'depositValue');
    return { ...values, depositValue };
  })
  .narrow(checkDepositRules);

export type ServiceFormValues = typeof serviceFormSchema.inferIn;

export const emptyServiceFormValues: ServiceFormValues = {
  name: '',
  durationMin: 30,
  priceCents: '',
  depositType: 'none',
  depositValue: '',
};

export function toServiceFormValues(service: Service, { formatAmount }: Formatters): ServiceFormValues {
  const { name, durationMin, priceCents, depositType, depositValue } = service;
  const depositTextByType = { none: '', fixed: formatAmount(depositValue), percent: String(depositValue) };
  return {
    name,
    durationMin,
    priceCents: formatAmount(priceCents),
    depositType,
    depositValue: depositTextByType[depositType],
  };
}

function parseAmount(text: string): number | null {
  const cents = parsePriceCents(text);
  return newServiceSchema.get('priceCents').allows(cents) ? cents : null;
}

function parsePercentage(text: string): number | null {
  return /^\s*\d+\s*%?\s*$/.test(text) ? parseInt(text, 10) : null;
}
