import { useLingui } from '@lingui/react/macro';
import type { Calendar } from '@salon/api/routes/calendar';
import { getTimePart, type TimeOfDay } from '@salon/domain/wall-clock';
import { Chip } from '@salon/ui/components/chip';
import { Field } from '@salon/ui/components/field';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useCurrentTime } from '../../components/use-current-time';
import { useBusiness } from '../business/business-queries';
import { useStaff } from '../staff/staff-queries';
import { listAvailableTimes, type ProposedAppointment } from './staff-availability';

interface AvailableTimesProps {
  proposal: ProposedAppointment;
  calendar: Calendar;
  onSelect: (time: TimeOfDay) => void;
}

export function AvailableTimes({ proposal, calendar, onSelect }: AvailableTimesProps): ReactNode {
  const { t } = useLingui();
  const now = useCurrentTime();
  const { data: business } = useBusiness();
  const { data: staff } = useStaff();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedTime = getTimePart(proposal.start);
  const [initialTime] = useState(selectedTime);
  if (!business || !staff) return null;

  const availableTimes = listAvailableTimes(proposal, { business, staff, calendar }, now);
  const firstVisibleTime = availableTimes.filter((time) => time < initialTime).at(-1);
  const isTeam = staff.filter(({ active }) => active).length > 1;
  const emptyHint = isTeam ? t`This team member has nothing free on this day.` : t`Nothing is free on this day.`;

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: nativeEvent.layout.x - spacing.xxl, animated: false });
  }

  return (
    <Field label={t`Free times`} hint={availableTimes.length === 0 ? emptyHint : undefined}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={t`Free times`}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {availableTimes.map((time) => (
          <Chip
            key={time}
            role="radio"
            aria-checked={time === selectedTime}
            isSelected={time === selectedTime}
            label={time}
            onLayout={time === firstVisibleTime ? scrollToChip : undefined}
            onPress={() => onSelect(time)}
          />
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_MARGIN },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
