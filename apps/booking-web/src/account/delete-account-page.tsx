import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@salon/api/errors';
import type { Session } from '@salon/api/routes/auth';
import { useBookingContext } from '@salon/booking/booking-provider';
import { ResultHeader } from '@salon/booking/components/result-header';
import { Button } from '@salon/ui/components/button';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { Column } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import { QueryContent } from '@salon/ui/components/query-content';
import { Text } from '@salon/ui/components/text';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useForms } from '../forms/use-forms';
import { PageContainer } from '../shell/page-container';

export function DeleteAccountPage(): ReactNode {
  const { t } = useLingui();
  const { api } = useBookingContext();
  const formsQuery = useForms();
  const [session, setSession] = useState<Session | null>(null);
  const deleteAccount = useMutation({
    mutationFn: ({ accessToken }: Session) => api.request('DELETE /api/me', { accessToken }),
  });
  const hasSessionExpired = hasErrorCode(deleteAccount.error, 'unauthenticated');

  function handleSignedIn(newSession: Session): void {
    deleteAccount.reset();
    setSession(newSession);
  }

  if (deleteAccount.isSuccess) {
    const title = t`Your account has been deleted`;
    return (
      <PageContainer title={title} hasOwnHeading>
        <ResultHeader tone="primary" icon={Check} title={title} message={t`Any refunds will still be paid.`} />
      </PageContainer>
    );
  }

  if (!session || hasSessionExpired) {
    return (
      <PageContainer title={t`Delete your account`}>
        <Text>{t`First confirm your e-mail address. This also works if you booked without an account.`}</Text>
        {hasSessionExpired && <Notice tone="warning" message={t(getErrorMessage(deleteAccount.error))} />}
        <QueryContent query={formsQuery}>{({ SignInForm }) => <SignInForm onSignedIn={handleSignedIn} />}</QueryContent>
      </PageContainer>
    );
  }

  const { email, businessId } = session.user;
  return (
    <PageContainer title={t`Delete your account`}>
      <Column gap="lg">
        <Text>{t`This deletes the details and stamps of ${email} and can't be undone. Your upcoming appointments are cancelled. If the cancellation deadline has passed, the salon keeps the deposit.`}</Text>
        {businessId !== null && (
          <Notice
            tone="warning"
            message={t`Your salon is deleted too, with its calendar and clients. Clients with an upcoming appointment are told and refunded, and your subscription ends. To keep your clients and appointments, first export them in the app.`}
          />
        )}
        <ErrorNotice error={deleteAccount.error} />
        <Button
          variant="destructive"
          label={t`Delete permanently`}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate(session)}
        />
      </Column>
    </PageContainer>
  );
}
