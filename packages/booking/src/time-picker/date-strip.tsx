import { useLingui } from '@lingui/react/macro';
import { getStripPage, parseBookableDate, type BookableDates } from '@salon/domain/date-pages';
import { capitalizeText } from '@salon/domain/formatters';
import { addDays, getWeekday, listDates, type LocalDate } from '@salon/domain/local-date';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable, type TouchableProps } from '@salon/ui/components/touchable';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, spacing, typography } from '@salon/ui/theme/metrics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSwipeProps } from './swipe-props';

// Seven days share the screen's width, so their text cannot grow without limit.
const MAX_FONT_SCALE = 1.4;

const DAY_COLORS = {
  selected: { fill: 'primary', border: 'primary', text: 'onPrimary', dot: 'onPrimary' },
  available: { fill: 'surface', border: 'separator', text: 'text', dot: 'primary' },
  unavailable: { fill: 'background', border: 'background', text: 'textMuted', dot: 'background' },
} as const;

interface DateStripProps {
  bookableDates: BookableDates;
  availableDates: LocalDate[];
  selectedDate: LocalDate;
  getDateProps: (date: LocalDate) => TouchableProps;
}

export function DateStrip({ bookableDates, availableDates, selectedDate, getDateProps }: DateStripProps): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const page = getStripPage(bookableDates, selectedDate);

  function getControlProps(date: LocalDate): TouchableProps {
    return parseBookableDate(bookableDates, date) ? getDateProps(date) : { disabled: true };
  }

  /** An arrow selects the first free day of the page that contains `date`. */
  function getArrowProps(date: LocalDate): TouchableProps {
    if (date < bookableDates.today) return { disabled: true };
    const { from, to } = getStripPage(bookableDates, date);
    return getControlProps(
      availableDates.find((availableDate) => availableDate >= from && availableDate <= to) ?? from,
    );
  }

  const previousWeekProps = getArrowProps(addDays(page.from, -1));
  const nextWeekProps = getArrowProps(addDays(page.to, 1));

  return (
    <Column gap="sm">
      <Row style={styles.header}>
        <Column isFlexible>
          <Text variant="heading" headingLevel={2} aria-live="polite">
            {capitalizeText(formatLongDate(selectedDate))}
          </Text>
        </Column>
        <IconButton icon={ChevronLeft} label={t`Previous week`} {...previousWeekProps} />
        <IconButton icon={ChevronRight} label={t`Next week`} {...nextWeekProps} />
      </Row>
      <Row style={styles.days} {...createSwipeProps(nextWeekProps.onPress, previousWeekProps.onPress)}>
        {listDates(page.from, page.to).map((date) => (
          <Day
            key={date}
            date={date}
            isAvailable={availableDates.includes(date)}
            isSelected={date === selectedDate}
            {...getControlProps(date)}
          />
        ))}
      </Row>
    </Column>
  );
}

interface DayProps extends TouchableProps {
  date: LocalDate;
  isAvailable: boolean;
  isSelected: boolean;
}

function Day({ date, isAvailable, isSelected, ...props }: DayProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatLongDate, formatShortWeekday } = useFormatters();
  const unselectedState = isAvailable ? 'available' : 'unavailable';
  const { fill, border, text, dot } = DAY_COLORS[isSelected ? 'selected' : unselectedState];
  const labelParts = [formatLongDate(date), !isAvailable && t`no free times`, isSelected && t`selected`];

  return (
    <Touchable {...props} aria-label={labelParts.filter(Boolean).join(', ')} style={styles.day}>
      <Column align="center" style={[styles.dayTile, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <Text variant="caption" color={text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatShortWeekday(getWeekday(date))}
        </Text>
        <Text color={text} isStrong={isAvailable} isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
        <View style={[styles.dot, isAvailable && { backgroundColor: colors[dot] }]} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A long date wraps on a narrow screen, which must not shift the days.
  header: { minHeight: 2 * typography.heading.lineHeight },
  // At 320 points wide, the days extend into both screen margins.
  days: { justifyContent: 'center', marginHorizontal: -2 },
  day: { flex: 1, minWidth: MIN_TOUCH_SIZE, padding: 2, borderRadius: BORDER_RADIUS + 2, outlineOffset: 0 },
  dayTile: { paddingVertical: spacing.sm, borderWidth: 1, borderRadius: BORDER_RADIUS },
  dot: { width: 4, height: 4, marginTop: spacing.xs, borderRadius: 2 },
});
