import { useLingui } from '@lingui/react/macro';
import { Card } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { MIN_TOUCH_SIZE, spacing, typography } from '@salon/ui/theme/metrics';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const NAME_LINE_COUNT = 3;

interface SortableServiceRowProps {
  name: string;
  index: number;
  /** Differs from `index` while another row is dragged past this one. */
  visibleIndex: number;
  lastIndex: number;
  onDrag: (targetIndex: number) => void;
  onMove: (targetIndex: number) => void;
}

/** Every row reserves `NAME_LINE_COUNT` lines, because a drag calculates its target index from equal row heights. */
export function SortableServiceRow({
  name,
  index,
  visibleIndex,
  lastIndex,
  onDrag,
  onMove,
}: SortableServiceRowProps): ReactNode {
  const { t } = useLingui();
  const { fontScale } = useWindowDimensions();
  const [rowHeight, setRowHeight] = useState(MIN_TOUCH_SIZE);
  const [dragDistance, setDragDistance] = useState<number | null>(null);
  const translateY = dragDistance ?? (visibleIndex - index) * rowHeight;
  const nameHeight = NAME_LINE_COUNT * typography.detail.lineHeight * fontScale;

  function calculateTargetIndex(distance: number): number {
    return Math.min(Math.max(index + Math.round(distance / rowHeight), 0), lastIndex);
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`drag ${name}`)
    // Activates before the surrounding scroll view does.
    .minDistance(0)
    .runOnJS(true)
    .onUpdate(({ translationY }) => {
      setDragDistance(translationY);
      onDrag(calculateTargetIndex(translationY));
    })
    .onEnd(({ translationY }, isSuccessful) => {
      setDragDistance(null);
      onMove(isSuccessful ? calculateTargetIndex(translationY) : index);
    });

  return (
    <View
      onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
      style={[styles.row, dragDistance !== null && styles.draggedRow, { transform: [{ translateY }] }]}
    >
      <Card align="center" style={styles.card}>
        <GestureDetector gesture={dragGesture}>
          <View style={styles.handle}>
            <Icon icon={GripVertical} color="outline" />
          </View>
        </GestureDetector>
        <Column isFlexible style={[styles.name, { minHeight: nameHeight }]}>
          <Text variant="detail" numberOfLines={NAME_LINE_COUNT}>
            {name}
          </Text>
        </Column>
        <IconButton
          icon={ChevronUp}
          label={t`Move ${name} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t`Move ${name} down`}
          disabled={index === lastIndex}
          onPress={() => onMove(index + 1)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  draggedRow: { zIndex: 1 },
  card: { flexDirection: 'row', padding: spacing.xs },
  name: { justifyContent: 'center' },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
