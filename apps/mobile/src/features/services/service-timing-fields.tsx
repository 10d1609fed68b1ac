import { useLingui } from '@lingui/react/macro';
import { MAX_APPOINTMENT_MINUTES, MAX_BUFFER_MINUTES } from '@salon/domain/service-timing';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Stepper } from '../../components/stepper';
import type { ServiceFormReturn } from './service-form-schema';

const STEP_MINUTES = 5;

export function ServiceTimingFields({ form: { control } }: { form: ServiceFormReturn }): ReactNode {
  const { t } = useLingui();
  const { formatDuration } = useFormatters();
  const { field: processingDuration, fieldState } = useController({ control, name: 'processingDurationMinutes' });
  const { field: processingOffset } = useController({
    control,
    name: 'processingOffsetMinutes',
    rules: { deps: 'processingDurationMinutes' },
  });
  const { field: buffer } = useController({ control, name: 'bufferMinutes' });

  const stepperProps = {
    min: 0,
    max: MAX_APPOINTMENT_MINUTES,
    step: STEP_MINUTES,
    formatValue: (minutes: number): string => (minutes === 0 ? t`None` : formatDuration(minutes)),
  };

  return (
    <>
      <Stepper
        {...stepperProps}
        label={t`Processing time`}
        hint={t`Part of the duration, such as colour setting in. Other clients can book this time.`}
        error={fieldState.error?.message}
        value={processingDuration.value}
        onChange={processingDuration.onChange}
      />
      {processingDuration.value > 0 && (
        <Stepper
          {...stepperProps}
          min={STEP_MINUTES}
          label={t`Processing starts after`}
          value={processingOffset.value}
          onChange={processingOffset.onChange}
        />
      )}
      <Stepper
        {...stepperProps}
        max={MAX_BUFFER_MINUTES}
        label={t`Extra time afterwards`}
        hint={t`To tidy up. Clients don't see it.`}
        value={buffer.value}
        onChange={buffer.onChange}
      />
    </>
  );
}
