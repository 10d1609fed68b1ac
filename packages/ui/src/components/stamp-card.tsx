import { useLingui } from '@lingui/react/macro';
import Gift from 'lucide-react-native/icons/gift';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { Badge } from './badge';
import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';

// The grid is wider than it is high, like a paper card.
const MIN_GRID_ASPECT_RATIO = 1.7;
// In degrees. Varied angles make the stamps look hand-made.
const STAMP_ANGLES = [-14, 9, -4, 17, -21, 5, 12];

interface StampCardProps {
  businessName: string;
  /** Can exceed `visitsNeeded`: the surplus counts towards the next card. */
  stampCount: number;
  /** From 2 to 50. */
  visitsNeeded: number;
  reward: string;
  /** Actions, shown below the reward. */
  children?: ReactNode;
}

export function StampCard({ businessName, stampCount, visitsNeeded, reward, children }: StampCardProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const shownCount = Math.min(stampCount, visitsNeeded);
  const surplusCount = stampCount - shownCount;

  return (
    <Card style={styles.card}>
      <Row gap="sm" canWrap style={[styles.header, { backgroundColor: colors.primary }]}>
        <Text variant="caption" color="onPrimary" isStrong style={styles.businessName}>
          {businessName}
        </Text>
        <Text variant="caption" color="onPrimary" isNumeric>
          {t`${shownCount} of ${visitsNeeded} stamps`}
        </Text>
      </Row>
      <Column gap="md" style={styles.body}>
        <StampGrid stampCount={stampCount} visitsNeeded={visitsNeeded} />
        {stampCount >= visitsNeeded && (
          <Row gap="sm" canWrap style={styles.centeredRow}>
            <Badge tone="warning" icon={Gift} label={t`Reward ready`} />
            {surplusCount > 0 && <Badge tone="neutral" label={t`+${surplusCount} on the next card`} />}
          </Row>
        )}
        {reward ? (
          <Text variant="detail" color="textMuted" isCentered>
            {t`With a full card: ${reward}`}
          </Text>
        ) : null}
        {children}
      </Column>
    </Card>
  );
}

function StampGrid({ stampCount, visitsNeeded }: Pick<StampCardProps, 'stampCount' | 'visitsNeeded'>): ReactNode {
  const rowCount = Math.floor(Math.sqrt(visitsNeeded / MIN_GRID_ASPECT_RATIO));
  const columnCount = Math.ceil(visitsNeeded / rowCount);

  return (
    <Column aria-hidden>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} style={styles.centeredRow}>
          {Array.from({ length: columnCount }, (_, columnIndex) => rowIndex * columnCount + columnIndex).map(
            (index) => (
              <View key={index} style={styles.cell}>
                {index < visitsNeeded && (
                  <Stamp index={index} isStamped={index < stampCount} isLast={index === visitsNeeded - 1} />
                )}
              </View>
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

function Stamp({ index, isStamped, isLast }: { index: number; isStamped: boolean; isLast: boolean }): ReactNode {
  const colors = useColors();

  if (!isStamped) {
    return (
      <View style={[styles.circle, styles.emptyCircle, { borderColor: colors.outline }]}>
        {isLast && <Gift size="50%" color={colors.outline} />}
      </View>
    );
  }

  const StampIcon = isLast ? Gift : Scissors;
  const transform = [{ rotate: `${STAMP_ANGLES[index % STAMP_ANGLES.length]}deg` }];
  return (
    <View style={[styles.circle, styles.outerRing, { borderColor: colors.primary, transform }]}>
      <View style={[styles.circle, { borderColor: colors.primary, backgroundColor: colors.primaryTint }]}>
        <StampIcon size="60%" color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  header: { justifyContent: 'space-between', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  businessName: { flexShrink: 1, letterSpacing: 1.2, textTransform: 'uppercase' },
  body: { padding: spacing.md },
  centeredRow: { justifyContent: 'center' },
  cell: { flex: 1, maxWidth: 72, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '86%',
    height: '86%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: 36,
  },
  emptyCircle: { borderWidth: 1, borderStyle: 'dashed' },
  outerRing: { borderWidth: 2 },
});
