import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { Client } from '@salon/api/routes/clients';
import { formatPhone } from '@salon/domain/phone';
import { Chip } from '@salon/ui/components/chip';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';

/** Shows the details that were entered with an online booking, if they differ from the client record. */
export function EnteredContactDetails({
  appointment,
  client,
}: {
  appointment: Appointment;
  client: Client;
}): ReactNode {
  const { t } = useLingui();
  const { runAction } = useActionRunner();
  const enqueueWrite = useEnqueueWrite();
  const { id, contactPhone: phone, contactEmail: email } = appointment;
  // In a booking for someone else, the client record is the attendee's.
  const name = appointment.attendeeName ?? appointment.contactName;

  const matchesClient = name === client.name && phone === client.phone && email === client.email;
  if (!phone || matchesClient) return null;

  function copyContactDetails(): Promise<void> {
    return enqueueWrite({ routeKey: 'POST /api/appointments/:id/copy-contact-details', params: { id } });
  }

  return (
    <Notice message={t`Other details were entered with this booking:`}>
      <Text variant="detail" isStrong selectable>
        {[name, formatPhone(phone), email].join('\n')}
      </Text>
      <Chip label={t`Copy to the client`} onPress={() => runAction(copyContactDetails)} />
    </Notice>
  );
}
