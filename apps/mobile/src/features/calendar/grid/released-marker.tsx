import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { StatusBadge } from '@salon/ui/components/status-badge';
import { Touchable } from '@salon/ui/components/touchable';
import { TONES, useColors } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/bottom-sheet';
import { openAppointment, openNewAppointment } from '../calendar-links';
import type { MarkerLayout } from '../layout/column-layout';
import { NARROW_CARD_WIDTH } from '../layout/grid-geometry';
import { useAppointmentText } from '../use-appointment-text';
import { CARD_HIT_SLOP, getCardStyle } from './card-style';
import { GridText } from './grid-text';

/** Opens a cancelled or no-show appointment. Several of them, or one that covers its slot, open a list first. */
export function ReleasedMarker({ marker, columnLabel }: { marker: MarkerLayout; columnLabel: string }): ReactNode {
  const { appointments, isFullWidth, frame } = marker;
  const [firstAppointment] = appointments;
  const { t } = useLingui();
  const colors = useColors();
  const { clientName, summary } = useAppointmentText(firstAppointment);
  const [isListOpen, setIsListOpen] = useState(false);
  const { tone, icon, label } = STATUS_APPEARANCE[firstAppointment.status];
  const { foreground, fill } = TONES[tone];
  const appointmentCount = appointments.length;
  const isGroup = appointmentCount > 1;
  const title = isGroup ? t`${appointmentCount} cancelled or no-show` : summary;

  function openFromList(id: string): void {
    setIsListOpen(false);
    openAppointment(id);
  }

  function bookSlot(): void {
    setIsListOpen(false);
    openNewAppointment(firstAppointment);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}, ${columnLabel}`}
        hitSlop={CARD_HIT_SLOP}
        onPress={() => (isGroup || isFullWidth ? setIsListOpen(true) : openAppointment(firstAppointment.id))}
        style={[getCardStyle(frame), styles.marker, { backgroundColor: colors[fill], borderColor: colors[foreground] }]}
      >
        <Row style={styles.line}>
          <Icon icon={icon} color={foreground} size={12} />
          {frame.width >= NARROW_CARD_WIDTH && (
            <GridText color={foreground} isSmall style={styles.name}>
              {clientName}
            </GridText>
          )}
        </Row>
        {isGroup && (
          <GridText color={foreground} isSmall isStrong isCentered>
            +{appointmentCount - 1}
          </GridText>
        )}
      </Touchable>
      {isListOpen && (
        <BottomSheet title={isGroup ? title : t(label)} onClose={() => setIsListOpen(false)}>
          <ListCard>
            {appointments.map((appointment) => (
              <ReleasedRow
                key={appointment.id}
                appointment={appointment}
                onPress={() => openFromList(appointment.id)}
              />
            ))}
          </ListCard>
          <Button variant="secondary" icon={CalendarPlus} label={t`New appointment`} onPress={bookSlot} />
        </BottomSheet>
      )}
    </>
  );
}

function ReleasedRow({ appointment, onPress }: { appointment: Appointment; onPress: () => void }): ReactNode {
  const { clientName, serviceNames, timeRange } = useAppointmentText(appointment);
  return (
    <ListRow title={clientName} subtitle={`${timeRange} · ${serviceNames}`} onPress={onPress}>
      <StatusBadge status={appointment.status} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  marker: { paddingTop: 3, borderWidth: StyleSheet.hairlineWidth },
  line: { justifyContent: 'center', gap: 2, paddingHorizontal: spacing.xs },
  name: { flex: 1, textDecorationLine: 'line-through' },
});
