import { useLingui } from '@lingui/react/macro';
import { capitalizeText } from '@salon/domain/formatters';
import { getIsoWeekNumber, type LocalDate } from '@salon/domain/local-date';
import { getPeriodRange, type PeriodUnit } from '@salon/domain/reporting-period';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

interface PeriodStepperProps {
  unit: PeriodUnit;
  /** Any date in the period. */
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function PeriodStepper({ unit, date, onChange }: PeriodStepperProps): ReactNode {
  const { t } = useLingui();
  const { formatMonth, formatDateWithYear } = useFormatters();
  const { from, to } = getPeriodRange(unit, date);
  const weekNumber = getIsoWeekNumber(from);
  const quarterNumber = Math.ceil(Number(from.slice(5, 7)) / 3);
  const titles = {
    week: t`Week ${weekNumber}`,
    month: capitalizeText(formatMonth(from)),
    quarter: t`Quarter ${quarterNumber}`,
    year: from.slice(0, 4),
  };
  const movePeriod = (offset: number): void => onChange(getPeriodRange(unit, date, offset).from);

  return (
    <Row>
      <IconButton icon={ChevronLeft} label={t`Previous period`} onPress={() => movePeriod(-1)} />
      <Column isFlexible accessible aria-live="polite">
        <Text isStrong isCentered>
          {titles[unit]}
        </Text>
        <Text variant="caption" color="textMuted" isCentered>
          {`${formatDateWithYear(from)} – ${formatDateWithYear(to)}`}
        </Text>
      </Column>
      <IconButton icon={ChevronRight} label={t`Next period`} onPress={() => movePeriod(1)} />
    </Row>
  );
}
