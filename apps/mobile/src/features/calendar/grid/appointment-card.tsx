import type { AppointmentStatus } from '@salon/domain/appointment-status';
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
const MIN_HEIGHT_FOR_TWO_LINES = 40;
const MIN_HEIGHT_FOR_THREE_LINES = 64;
const MIN_HEIGHT_FOR_FOUR_LINES = 88;

export function AppointmentCard({ card, columnLabel }: { card: CardLayout; columnLabel: string }): ReactNode {
  const { appointment, partIndex, frame } = card;
  const colors = useColors();
  const { summary } = useAppointmentText(appointment);
  const { foreground, fill } = TONES[STATUS_APPEARANCE[appointment.status].tone];
  const isNarrow = frame.width < NARROW_CARD_WIDTH;

  return (
    <Touchable
      aria-label={`${summary}, ${columnLabel}`}
      aria-hidden={partIndex > 0}
      onPress={() => openAppointment(appointment.id)}
      style={[
        getCardStyle(frame),
        styles.card,
        isNarrow ? styles.narrowCard : styles.wideCard,
        { backgroundColor: colors[fill], borderLeftColor: colors[foreground] },
      ]}
    >
      {isNarrow ? <NarrowCardText card={card} /> : <WideCardText card={card} />}
    </Touchable>
  );
}

function WideCardText({ card: { appointment, frame } }: { card: CardLayout }): ReactNode {
  const { clientName, serviceNames, timeRange } = useAppointmentText(appointment);
  const { foreground } = TONES[STATUS_APPEARANCE[appointment.status].tone];
  const hasSecondLine = frame.height >= MIN_HEIGHT_FOR_TWO_LINES;
  const nameLineCount = frame.height >= MIN_HEIGHT_FOR_THREE_LINES ? 2 : 1;
  const serviceLineCount = frame.height >= MIN_HEIGHT_FOR_FOUR_LINES ? 2 : 1;

  return (
    <>
      <Row gap="xs">
        <GridText numberOfLines={nameLineCount} style={styles.flexible}>
          <GridText isStrong numberOfLines={nameLineCount}>
            {clientName}
          </GridText>
          {!hasSecondLine && <GridText color={foreground}> · {serviceNames}</GridText>}
        </GridText>
        <StatusIcon status={appointment.status} />
        {frame.width >= MIN_WIDTH_FOR_TIME && (
          <GridText color={foreground} isNumeric>
            {timeRange}
          </GridText>
        )}
      </Row>
      {hasSecondLine && (
        <GridText color={foreground} numberOfLines={serviceLineCount}>
          {serviceNames}
        </GridText>
      )}
    </>
  );
}

/** Breaks the name after its first word and clips each line, because an ellipsis would replace two of seven letters. */
function NarrowCardText({ card: { appointment, frame } }: { card: CardLayout }): ReactNode {
  const { clientName, serviceNames } = useAppointmentText(appointment);
  const { foreground } = TONES[STATUS_APPEARANCE[appointment.status].tone];
  const [firstWord, ...otherWords] = clientName.split(' ');
  const lineProps = { isSmall: true, ellipsizeMode: 'clip' } as const;

  if (frame.width < MIN_WIDTH_FOR_TEXT) return <StatusIcon status={appointment.status} />;
  return (
    <>
      <GridText isStrong {...lineProps}>
        {firstWord}
      </GridText>
      {frame.height >= MIN_HEIGHT_FOR_TWO_LINES && (
        <>
          {otherWords.length > 0 && <GridText {...lineProps}>{otherWords.join(' ')}</GridText>}
          <Row>
            <StatusIcon status={appointment.status} />
            <GridText color={foreground} style={styles.flexible} {...lineProps}>
              {serviceNames}
            </GridText>
          </Row>
        </>
      )}
    </>
  );
}

/** Most appointments are confirmed, so only the other statuses have an icon. */
function StatusIcon({ status }: { status: AppointmentStatus }): ReactNode {
  const { tone, icon } = STATUS_APPEARANCE[status];
  return status !== 'confirmed' && <Icon icon={icon} color={TONES[tone].foreground} size={12} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, borderLeftWidth: 3 },
  narrowCard: { paddingLeft: 2 },
  wideCard: { paddingLeft: 6, paddingRight: spacing.xs },
  flexible: { flex: 1 },
});
