import { checkDepositRules, checkProcessingRules, newServiceSchema, type Service } from '@salon/api/routes/services';
import { reportError } from '@salon/api/schemas/validation-reason';
import type { Formatters } from '@salon/domain/formatters';
import { parsePriceCents } from '@salon/domain/price';
import { type } from 'arktype';
import type { UseFormReturn } from 'react-hook-form';

const DEFAULT_PROCESSING_OFFSET_MINUTES = 15;

const priceTextSchema = type('string').pipe(
  (text, traversal) => parseAmount(text) ?? reportError(traversal, 'invalid_price'),
);

export const serviceFormSchema = newServiceSchema
  .omit('priceCents', 'depositValue')
  .required()
  .merge({ priceCents: priceTextSchema, depositValue: 'string' })
  .pipe((values, traversal) => {
    if (values.depositType === 'none') return { ...values, depositValue: 0 };

    const isFixed = values.depositType === 'fixed';
    const depositValue = isFixed ? parseAmount(values.depositValue) : parsePercentage(values.depositValue);
    if (depositValue === null)
      return reportError(traversal, isFixed ? 'invalid_price' : 'invalid_percentage', 'depositValue');
    return { ...values, depositValue };
  })
  .pipe((values) => (values.processingDurationMinutes === 0 ? { ...values, processingOffsetMinutes: 0 } : values))
  .narrow(checkDepositRules)
  .narrow(checkProcessingRules);

export type ServiceFormValues = typeof serviceFormSchema.inferIn;
export type ServiceFormReturn = UseFormReturn<ServiceFormValues, unknown, typeof serviceFormSchema.infer>;

export const emptyServiceFormValues: ServiceFormValues = {
  name: '',
  durationMin: 30,
  priceCents: '',
  depositType: 'none',
  depositValue: '',
  category: '',
  description: '',
  isFromPrice: false,
  processingOffsetMinutes: DEFAULT_PROCESSING_OFFSET_MINUTES,
  processingDurationMinutes: 0,
  bufferMinutes: 0,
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
    category: service.category ?? '',
    description: service.description ?? '',
    isFromPrice: service.isFromPrice,
    processingOffsetMinutes: service.processingOffsetMinutes || DEFAULT_PROCESSING_OFFSET_MINUTES,
    processingDurationMinutes: service.processingDurationMinutes,
    bufferMinutes: service.bufferMinutes,
  };
}

function parseAmount(text: string): number | null {
  const cents = parsePriceCents(text);
  return newServiceSchema.get('priceCents').allows(cents) ? cents : null;
}

function parsePercentage(text: string): number | null {
  return /^\s*\d+\s*%?\s*$/.test(text) ? parseInt(text, 10) : null;
}
