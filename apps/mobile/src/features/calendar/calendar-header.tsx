import { useLingui } from '@lingui/react/macro';
import { capitalizeText } from '@salon/domain/formatters';
import type { LocalDate } from '@salon/domain/local-date';
import { Icon } from '@salon/ui/components/icon';
import { Row } from '@salon/ui/components/layout';
import { Touchable } from '@salon/ui/components/touchable';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDependencies } from '../../dependencies';
import { GridText } from './grid/grid-text';
import type { CalendarView } from './layout/calendar-pages';

const MIN_WIDTH_FOR_FULL_MONTH = 375;

interface MonthButtonProps {
  date: LocalDate;
  today: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

interface ViewSwitchProps {
  view: CalendarView;
  onViewChange: (view: CalendarView) => void;
}

interface CalendarHeaderProps extends MonthButtonProps, ViewSwitchProps {
  onTodayPress: () => void;
}

export function CalendarHeader({ view, onViewChange, onTodayPress, ...monthProps }: CalendarHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="xs" style={styles.header}>
      <MonthButton {...monthProps} />
      <Touchable onPress={onTodayPress} style={styles.textButton}>
        <GridText variant="detail" color="primary" isStrong>{t`Today`}</GridText>
      </Touchable>
      <ViewSwitch view={view} onViewChange={onViewChange} />
    </Row>
  );
}

function MonthButton({ date, today, onDateChange }: MonthButtonProps): ReactNode {
  const { t } = useLingui();
  const { PickerDialog } = useDependencies();
  const { formatMonth, formatShortMonth, formatDateWithYear } = useFormatters();
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const year = date.slice(0, 4);
  const month = width < MIN_WIDTH_FOR_FULL_MONTH ? formatShortMonth(date) : formatMonth(date);
  const title = today.startsWith(year) ? month : `${formatShortMonth(date)} ${year}`;
  const label = t`Go to date`;

  function confirmDate(newDate: LocalDate): void {
    setIsPickerOpen(false);
    onDateChange(newDate);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${formatDateWithYear(date)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.monthButton}
      >
        <GridText variant="heading" adjustsFontSizeToFit style={styles.monthTitle}>
          {capitalizeText(title)}
        </GridText>
        <Icon icon={ChevronDown} color="textMuted" size={18} />
      </Touchable>
      {isPickerOpen && (
        <PickerDialog
          mode="date"
          title={label}
          value={date}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function ViewSwitch({ view, onViewChange }: ViewSwitchProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const options = [
    { value: 'day', label: t`Day` },
    { value: 'week', label: t`Week` },
  ] as const;

  return (
    <Row
      role="radiogroup"
      aria-label={t`Calendar view`}
      style={[styles.viewSwitch, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === view}
          onPress={() => onViewChange(value)}
          style={[
            styles.textButton,
            styles.viewOption,
            {
              borderColor: colors.surfaceMuted,
              backgroundColor: value === view ? colors.surface : colors.surfaceMuted,
            },
          ]}
        >
          <GridText color={value === view ? 'text' : 'textMuted'} isStrong>
            {label}
          </GridText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  monthButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  monthTitle: { flexShrink: 1 },
  textButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  viewSwitch: { borderRadius: BORDER_RADIUS },
  viewOption: { borderWidth: 3, borderRadius: BORDER_RADIUS },
});
