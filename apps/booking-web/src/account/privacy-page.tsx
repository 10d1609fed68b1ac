import { useLingui } from '@lingui/react/macro';
import { createLinkProps } from '@salon/booking/link-props';
import { Button } from '@salon/ui/components/button';
import { Section } from '@salon/ui/components/section';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { PageContainer } from '../shell/page-container';

export function PrivacyPage(): ReactNode {
  const { t } = useLingui();
  return (
    <PageContainer
      title={t`What we store`}
      footer={<Button variant="secondary" label={t`Delete your account`} {...createLinkProps('/delete-account')} />}
    >
      <Section title={t`When you book`}>
        <Text>{t`The salon gets your name, phone number and e-mail address, and keeps your appointments, stamps and its own notes. Other salons see none of this.`}</Text>
      </Section>
      <Section title={t`When you have an account`}>
        <Text>{t`We store your e-mail address, name, phone number and settings, and a code per device for notifications. For a salon we also store its details, calendar and clients.`}</Text>
      </Section>
      <Section title={t`When you pay`}>
        <Text>{t`Stripe handles the payment, so we never see your bank details. We keep the amount, date and status for at least seven years, as tax law requires. After you delete your account, they are no longer linked to you.`}</Text>
      </Section>
      <Section title={t`On this website`}>
        <Text>{t`There is no tracking. One cookie remembers your language if you change it.`}</Text>
      </Section>
    </PageContainer>
  );
}
