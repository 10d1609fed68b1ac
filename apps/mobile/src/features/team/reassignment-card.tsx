import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@salon/api/errors';
import type { Appointment } from '@salon/api/routes/appointments';
import type { StaffMember } from '@salon/api/routes/staff';
import { formatServiceNames } from '@salon/domain/service-names';
import { ListCard } from '@salon/ui/components/card';
import { Chip } from '@salon/ui/components/chip';
import { Column, Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { spacing } from '@salon/ui/theme/metrics';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMoveAppointment } from '../appointments/use-move-appointment';
import { useDescribeClient } from '../schedule/use-describe-client';

interface ReassignmentCardProps {
  appointment: Appointment;
  colleagues: StaffMember[];
}

export function ReassignmentCard({ appointment, colleagues }: ReassignmentCardProps): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const describeClient = useDescribeClient();
  const moveAppointment = useMoveAppointment();
  const { id, start, services } = appointment;
  const reassignment = useMutation({
    mutationFn: (colleague: StaffMember) => moveAppointment(appointment, { start, staffId: colleague.id }),
  });

  function describeError(error: Error, { name }: StaffMember): string {
    return hasErrorCode(error, 'slot_taken')
      ? t`${name} already has an appointment at that time.`
      : t(getErrorMessage(error));
  }

  return (
    <ListCard>
      <ListRow
        title={describeClient(appointment)}
        subtitle={`${formatDateTime(start)} · ${formatServiceNames(services)}`}
        onPress={() => router.push(`/appointments/${id}`)}
      />
      <Column gap="sm" style={styles.actions}>
        <Text variant="detail" color="textMuted" aria-hidden>{t`Reassign to`}</Text>
        <Row gap="sm" canWrap>
          {colleagues.map((colleague) => (
            <Chip
              key={colleague.id}
              label={colleague.name}
              aria-label={t`Reassign to ${{ name: colleague.name }}`}
              disabled={reassignment.isPending}
              onPress={() => reassignment.mutate(colleague)}
            />
          ))}
        </Row>
        {reassignment.isError && (
          <Notice tone="danger" message={describeError(reassignment.error, reassignment.variables)} />
        )}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
