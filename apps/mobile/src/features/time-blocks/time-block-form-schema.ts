import { checkTimeBlockRules, newTimeBlockSchema } from '@salon/api/routes/calendar';
import { parseDateTime } from '@salon/domain/amsterdam-time';
import { toBounds } from './time-block-period';

export const timeBlockFormSchema = newTimeBlockSchema
  .pick('staffId', 'reason')
  .merge({ start: 'string', end: 'string', isAllDay: 'boolean' })
  .pipe(({ staffId, reason, ...period }) => ({ staffId, reason, ...toBounds(period) }))
  .narrow(({ start, end }, traversal) =>
    checkTimeBlockRules({ start: parseDateTime(start), end: parseDateTime(end) }, traversal),
  );

export type TimeBlockFormValues = typeof timeBlockFormSchema.inferIn;
export type TimeBlockFields = typeof timeBlockFormSchema.infer;
