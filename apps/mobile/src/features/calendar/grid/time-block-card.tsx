import { useLingui } from '@lingui/react/macro';
import { Touchable } from '@salon/ui/components/touchable';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openTimeBlock } from '../calendar-links';
import type { TimeBlockLayout } from '../layout/column-layout';
import { HOUR_HEIGHT, NARROW_CARD_WIDTH } from '../layout/grid-geometry';
import { getCardStyle } from './card-style';
import { GridText } from './grid-text';

/** A long block repeats its title, so that one is visible at any scroll offset. */
const TITLE_INTERVAL = 3 * HOUR_HEIGHT;

interface TimeBlockCardProps {
  block: TimeBlockLayout;
  /** Set for one staff member's block in a column that shows the whole salon. */
  staffName: string | undefined;
}

export function TimeBlockCard({ block: { timeBlock, frame }, staffName }: TimeBlockCardProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatDateTime } = useFormatters();
  const reason = timeBlock.reason ?? t({ message: 'Blocked', context: 'time block' });
  const title = staffName ? `${staffName}: ${reason}` : reason;
  const isNarrow = frame.width < NARROW_CARD_WIDTH;

  return (
    <Touchable
      aria-label={`${title}, ${formatDateTime(timeBlock.start)} – ${formatDateTime(timeBlock.end)}`}
      onPress={() => openTimeBlock(timeBlock.id)}
      style={[getCardStyle(frame), { backgroundColor: colors.separator }]}
    >
      {Array.from({ length: Math.ceil(frame.height / TITLE_INTERVAL) }, (_, index) => (
        <GridText
          key={index}
          color="textMuted"
          isStrong
          isSmall={isNarrow}
          style={[styles.title, { top: index * TITLE_INTERVAL, left: isNarrow ? 3 : 9 }]}
        >
          {title}
        </GridText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({ title: { position: 'absolute', right: 0, paddingTop: 2 } });
