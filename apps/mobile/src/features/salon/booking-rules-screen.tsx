import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { newBusinessSchema, type Business } from '@salon/api/routes/business';
import { toMinuteOfDay, toTimeOfDay } from '@salon/domain/wall-clock';
import { Column } from '@salon/ui/components/layout';
import { QueryContent } from '@salon/ui/components/query-content';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen } from '../../components/form-screen';
import { useBusiness, useUpdateBusiness } from '../business/business-queries';
import { RuleField } from './rule-field';

const rulesSchema = newBusinessSchema
  .pick('minNoticeMinutes', 'bookingHorizonDays', 'cancelCutoffHours', 'slotStepMinutes')
  .required();

export function BookingRulesScreen(): ReactNode {
  const businessQuery = useBusiness();
  return <QueryContent query={businessQuery}>{(business) => <BookingRulesForm business={business} />}</QueryContent>;
}

function BookingRulesForm({ business }: { business: Business }): ReactNode {
  const { t } = useLingui();
  const { formatDuration } = useFormatters();
  const updateBusiness = useUpdateBusiness();
  const { minNoticeMinutes, bookingHorizonDays, cancelCutoffHours, slotStepMinutes } = business;
  const form = useSchemaForm(
    rulesSchema,
    rulesSchema.assert({ minNoticeMinutes, bookingHorizonDays, cancelCutoffHours, slotStepMinutes }),
  );
  const { field: notice } = useController({ control: form.control, name: 'minNoticeMinutes' });
  const { field: horizon } = useController({ control: form.control, name: 'bookingHorizonDays' });
  const { field: cutoff } = useController({ control: form.control, name: 'cancelCutoffHours' });
  const { field: slotStep } = useController({ control: form.control, name: 'slotStepMinutes' });
  const exampleTimes = [0, 1, 2]
    .map((index) => toTimeOfDay(toMinuteOfDay('09:00') + index * slotStep.value))
    .join(', ');

  return (
    <FormScreen title={t`Booking rules`} form={form} onSubmit={updateBusiness.mutateAsync}>
      <Column gap="xl">
        <RuleField
          label={t`Minimum notice`}
          hint={t`How long before the start a client can still book online.`}
          presets={[0, 30, 60, 120, 240, 720, 1440, 2880]}
          formatValue={(minutes) => (minutes === 0 ? t`None` : formatDuration(minutes))}
          value={notice.value}
          onChange={notice.onChange}
        />
        <RuleField
          label={t`Book ahead`}
          hint={t`How far ahead your calendar is open to clients.`}
          presets={[7, 14, 30, 60, 90, 120, 180, 365]}
          formatValue={(dayCount) => t`${plural(dayCount, { one: '# day', other: '# days' })}`}
          value={horizon.value}
          onChange={horizon.onChange}
        />
        <RuleField
          label={t`Cancellation period`}
          hint={t`You keep the deposit when a client cancels later than this. Existing appointments keep their period.`}
          presets={[0, 2, 4, 8, 12, 24, 48, 72]}
          formatValue={(hours) => (hours === 0 ? t`None` : formatDuration(hours * 60))}
          value={cutoff.value}
          onChange={cutoff.onChange}
        />
        <RuleField
          label={t`Start times every`}
          hint={t`Clients choose from ${exampleTimes} and so on.`}
          presets={[5, 10, 15, 20, 30]}
          formatValue={formatDuration}
          value={slotStep.value}
          onChange={slotStep.onChange}
        />
      </Column>
    </FormScreen>
  );
}
