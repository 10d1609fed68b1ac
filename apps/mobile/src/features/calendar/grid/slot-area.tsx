import { toTimeOfDay } from '@salon/domain/wall-clock';
import { useColors } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { CARD_RADIUS, getSlotMinute, HOUR_HEIGHT, toPoints } from '../layout/grid-geometry';
import { GridText } from './grid-text';

/** Prevents a highlight at the start of each scroll or swipe. */
const HIGHLIGHT_DELAY_MS = 100;

interface SlotAreaProps {
  label: string;
  stepMinutes: number;
  /** Used for a press without coordinates, as from a screen reader or a keyboard. */
  defaultMinute: number;
  onPress: (minute: number) => void;
}

/** All slots of a column as one control, which is far cheaper to render than a control per slot. */
export function SlotArea({ label, stepMinutes, defaultMinute, onPress }: SlotAreaProps): ReactNode {
  const colors = useColors();
  const [highlightedMinute, setHighlightedMinute] = useState<number | null>(null);
  // A tap shorter than HIGHLIGHT_DELAY_MS calls onPressIn and onPress with no render in between.
  const pressedMinuteRef = useRef<number | null>(null);

  function selectSlot({ nativeEvent: { locationY } }: GestureResponderEvent): void {
    pressedMinuteRef.current = Number.isFinite(locationY) ? getSlotMinute(locationY, stepMinutes) : null;
    setHighlightedMinute(pressedMinuteRef.current);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      unstable_pressDelay={HIGHLIGHT_DELAY_MS}
      onPressIn={selectSlot}
      onPressOut={() => setHighlightedMinute(null)}
      onPress={() => onPress(pressedMinuteRef.current ?? defaultMinute)}
      onAccessibilityTap={() => onPress(defaultMinute)}
      style={StyleSheet.absoluteFill}
    >
      {highlightedMinute !== null && (
        <View style={[styles.highlight, { top: toPoints(highlightedMinute), backgroundColor: colors.primary }]}>
          <GridText color="onPrimary" isSmall isStrong isNumeric>
            {toTimeOfDay(highlightedMinute)}
          </GridText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  highlight: { height: HOUR_HEIGHT / 2, padding: spacing.xs, borderRadius: CARD_RADIUS, pointerEvents: 'none' },
});
