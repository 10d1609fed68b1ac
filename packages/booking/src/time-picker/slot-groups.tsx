import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getTimePart, type DateTimeString } from '@salon/domain/wall-clock';
import { Chip } from '@salon/ui/components/chip';
import { Row } from '@salon/ui/components/layout';
import { Section } from '@salon/ui/components/section';
import type { TouchableProps } from '@salon/ui/components/touchable';
import { spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const DAY_PARTS = [
  { title: msg`Morning`, start: '00:00', end: '12:00' },
  { title: msg`Afternoon`, start: '12:00', end: '18:00' },
  { title: msg`Evening`, start: '18:00', end: '24:00' },
];

export interface SlotGroupsProps {
  slots: DateTimeString[];
  getSlotProps: (start: DateTimeString) => TouchableProps & { isSelected?: boolean };
}

export function SlotGroups({ slots, getSlotProps }: SlotGroupsProps): ReactNode {
  const { t } = useLingui();

  return DAY_PARTS.map(({ title, start, end }) => {
    const groupSlots = slots.filter((slot) => getTimePart(slot) >= start && getTimePart(slot) < end);
    if (groupSlots.length === 0) return null;
    return (
      <Section key={start} title={t(title)}>
        <Row canWrap style={styles.grid}>
          {groupSlots.map((slot) => (
            <Chip key={slot} label={getTimePart(slot)} style={styles.slot} {...getSlotProps(slot)} />
          ))}
        </Row>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: '-1%', rowGap: spacing.sm },
  // Four columns, or fewer with large text. The sum is just under 25%, so that rounding cannot wrap the fourth.
  slot: { minWidth: '22.95%', marginHorizontal: '1%' },
});
