import { useLingui } from '@lingui/react/macro';
import { getDatePart, getTimePart, type DateTimeString } from '@salon/domain/wall-clock';
import { ListCard } from '@salon/ui/components/card';
import { Field } from '@salon/ui/components/field';
import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PickerButton } from '../../components/picker-button';
import { SwitchRow } from '../../components/switch-row';
import { movePeriod, type TimeBlockPeriod } from './time-block-period';

interface PeriodFieldsProps {
  period: TimeBlockPeriod;
  error: string | undefined;
  onChange: (period: TimeBlockPeriod) => void;
}

interface DateTimeRowProps {
  title: string;
  dateLabel: string;
  timeLabel: string;
  hasTime: boolean;
  value: DateTimeString;
  onChange: (value: DateTimeString) => void;
}

export function PeriodFields({ period, error, onChange }: PeriodFieldsProps): ReactNode {
  const { t } = useLingui();
  return (
    <Field label={t`When`} error={error}>
      <ListCard>
        <SwitchRow
          title={t`All day`}
          value={period.isAllDay}
          onChange={(isAllDay) => onChange({ ...period, isAllDay })}
        />
        <DateTimeRow
          title={period.isAllDay ? t`First day` : t`Starts`}
          dateLabel={t`Start date`}
          timeLabel={t`Start time`}
          hasTime={!period.isAllDay}
          value={period.start}
          onChange={(start) => onChange(movePeriod(period, start))}
        />
        <DateTimeRow
          title={period.isAllDay ? t`Last day` : t`Ends`}
          dateLabel={t`End date`}
          timeLabel={t`End time`}
          hasTime={!period.isAllDay}
          value={period.end}
          onChange={(end) => onChange({ ...period, end })}
        />
      </ListCard>
    </Field>
  );
}

function DateTimeRow({ title, dateLabel, timeLabel, hasTime, value, onChange }: DateTimeRowProps): ReactNode {
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <Row gap="sm" canWrap style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <PickerButton mode="date" label={dateLabel} value={date} onChange={(newDate) => onChange(`${newDate}T${time}`)} />
      {hasTime && (
        <PickerButton
          mode="time"
          label={timeLabel}
          value={time}
          onChange={(newTime) => onChange(`${date}T${newTime}`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flexGrow: 1 },
});
