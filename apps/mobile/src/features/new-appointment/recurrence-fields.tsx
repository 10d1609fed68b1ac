import { useLingui } from '@lingui/react/macro';
import { addDays, type LocalDate } from '@salon/domain/local-date';
import { getMaxOccurrenceCount, MAX_INTERVAL_WEEKS, type Recurrence } from '@salon/domain/recurrence';
import { ListCard } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stepper } from '../../components/stepper';
import { SwitchRow } from '../../components/switch-row';
import { useDescribeInterval } from '../appointments/use-describe-interval';

const DEFAULT_RECURRENCE: Recurrence = { intervalWeeks: 4, occurrenceCount: 6 };

interface RecurrenceFieldsProps {
  firstDate: LocalDate;
  value: Recurrence | null;
  onChange: (value: Recurrence | null) => void;
}

export function RecurrenceFields({ firstDate, value, onChange }: RecurrenceFieldsProps): ReactNode {
  const { t } = useLingui();
  return (
    <ListCard>
      <SwitchRow
        title={t`Repeat`}
        value={value !== null}
        onChange={(isRepeating) => onChange(isRepeating ? DEFAULT_RECURRENCE : null)}
      />
      {value && <RecurrenceSteppers firstDate={firstDate} value={value} onChange={onChange} />}
    </ListCard>
  );
}

function RecurrenceSteppers({ firstDate, value, onChange }: RecurrenceFieldsProps & { value: Recurrence }): ReactNode {
  const { t } = useLingui();
  const { formatDateWithYear } = useFormatters();
  const describeInterval = useDescribeInterval();
  const { intervalWeeks, occurrenceCount } = value;
  const lastDate = formatDateWithYear(addDays(firstDate, (occurrenceCount - 1) * intervalWeeks * 7));

  function changeInterval(newIntervalWeeks: number): void {
    const maxOccurrenceCount = getMaxOccurrenceCount(newIntervalWeeks);
    onChange({ intervalWeeks: newIntervalWeeks, occurrenceCount: Math.min(occurrenceCount, maxOccurrenceCount) });
  }

  return (
    <Column gap="lg" style={styles.steppers}>
      <Stepper
        label={t`How often`}
        value={intervalWeeks}
        onChange={changeInterval}
        min={1}
        max={MAX_INTERVAL_WEEKS}
        formatValue={describeInterval}
      />
      <Stepper
        label={t`Number of appointments`}
        hint={t`The last one is on ${lastDate}. Dates that aren't free are skipped.`}
        value={occurrenceCount}
        onChange={(newCount) => onChange({ intervalWeeks, occurrenceCount: newCount })}
        min={2}
        max={getMaxOccurrenceCount(intervalWeeks)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ steppers: { padding: spacing.lg } });
