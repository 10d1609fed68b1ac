import { Icon } from '@salon/ui/components/icon';
import { Row } from '@salon/ui/components/layout';
import { Touchable } from '@salon/ui/components/touchable';
import { TONES, useColors } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openAppointment } from '../calendar-links';
import type { CardLayout } from '../layout/column-layout';
import { NARROW_CARD_WIDTH } from '../layout/grid-geometry';
import { useAppointmentText } from '../use-appointment-text';
import { getCardStyle } from './card-style';
import { GridText } from './grid-text';

const MIN_WIDTH_FOR_TEXT = 28;
const MIN_WIDTH_FOR_TIME = 220;
const MIN_HEIGHT_FOR_SERVICES = 40;

export function AppointmentCard({ card, columnLabel }: { card: CardLayout; columnLabel: string }): ReactNode {
  const { appointment, partIndex, frame } = card;
  const colors = useColors();
  const { summary } = useAppointmentText(appointment);
  const { foreground, fill } = TONES[STATUS_APPEARANCE[appointment.status].tone];

  return (
    <Touchable
      aria-label={`${summary}, ${columnLabel}`}
      aria-hidden={partIndex > 0}
      onPress={() => openAppointment(appointment.id)}
      style={[
        getCardStyle(frame),
        styles.card,
        frame.width < NARROW_CARD_WIDTH ? styles.narrowCard : styles.wideCard,
        { backgroundColor: colors[fill], borderLeftColor: colors[foreground] },
      ]}
    >
      {frame.width >= MIN_WIDTH_FOR_TEXT && <CardText card={card} />}
    </Touchable>
  );
}

function CardText({ card: { appointment, frame } }: { card: CardLayout }): ReactNode {
  const { clientName, serviceNames, timeRange } = useAppointmentText(appointment);
  const { tone, icon } = STATUS_APPEARANCE[appointment.status];
  const { foreground } = TONES[tone];
  const isNarrow = frame.width < NARROW_CARD_WIDTH;
  const hasSecondLine = frame.height >= MIN_HEIGHT_FOR_SERVICES;
  const isIconOnSecondLine = isNarrow && hasSecondLine;
  const statusIcon = appointment.status !== 'confirmed' && <Icon icon={icon} color={foreground} size={12} />;
  // In a narrow card, an ellipsis would replace two of about six letters.
  const lineProps = { isSmall: isNarrow, ellipsizeMode: isNarrow ? 'clip' : 'tail', style: styles.line } as const;

  return (
    <>
      <Row gap="xs">
        <GridText isStrong {...lineProps}>
          {clientName}
        </GridText>
        {!isIconOnSecondLine && statusIcon}
        {frame.width >= MIN_WIDTH_FOR_TIME && (
          <GridText color={foreground} isNumeric>
            {timeRange}
          </GridText>
        )}
      </Row>
      {hasSecondLine && (
        <Row>
          {isIconOnSecondLine && statusIcon}
          <GridText color={foreground} {...lineProps}>
            {serviceNames}
          </GridText>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, borderLeftWidth: 3 },
  narrowCard: { paddingLeft: 2 },
  wideCard: { paddingLeft: 6, paddingRight: spacing.xs },
  line: { flex: 1 },
});
