import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Changes only the appearance. The caller sets the ARIA state that fits the chip's role. */
  isSelected?: boolean;
}

export function Chip({ label, isSelected, style, ...props }: ChipProps): ReactNode {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.separator };
  return (
    <Touchable {...props} style={[styles.chip, chipColors, style]}>
      <Text variant="detail" color={isSelected ? 'onPrimary' : 'text'} isStrong isCentered isNumeric>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
});
