import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { Client, EmailSource } from '@salon/api/routes/clients';
import { Chip } from '@salon/ui/components/chip';
import { Notice } from '@salon/ui/components/notice';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';

export function EmailConflictNotice({ appointment, client }: { appointment: Appointment; client: Client }): ReactNode {
  const { t } = useLingui();
  const { runAction } = useActionRunner();
  const enqueueWrite = useEnqueueWrite();
  const { id, contactName, contactEmail } = appointment;
  const { email } = client;
  // Deleting an account erases the entered details and leaves the conflict open.
  const message = contactName
    ? t`${contactName} booked with this client's phone number and another e-mail address. Which address is right?`
    : t`Someone booked with this client's phone number and has since deleted their account. Is this client's e-mail address right?`;

  function resolveConflict(emailSource: EmailSource): void {
    const routeKey = 'POST /api/appointments/:id/resolve-email-conflict';
    runAction(() => enqueueWrite({ routeKey, params: { id }, body: { emailSource } }));
  }

  return (
    <Notice tone="warning" message={message}>
      <Chip label={email ? t`Keep ${email}` : t`Keep no address`} onPress={() => resolveConflict('client')} />
      {contactEmail && <Chip label={t`Use ${contactEmail}`} onPress={() => resolveConflict('booking')} />}
    </Notice>
  );
}
