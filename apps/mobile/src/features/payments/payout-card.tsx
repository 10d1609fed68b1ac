import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { PayoutAccount } from '@salon/api/routes/payouts';
import { Badge } from '@salon/ui/components/badge';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import type { Tone } from '@salon/ui/theme/colors';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { useConnectPayoutAccount } from './payment-queries';

interface PayoutAppearance {
  label: MessageDescriptor;
  tone: Tone;
  icon: LucideIcon;
  message: MessageDescriptor;
  /** Set when the next step is the provider's onboarding. */
  connectLabel?: MessageDescriptor;
}

const APPEARANCE_BY_STATUS: Record<PayoutAccount['status'], PayoutAppearance> = {
  not_connected: {
    label: msg`Not connected`,
    tone: 'neutral',
    icon: Landmark,
    message: msg`Take deposits with iDEAL | Wero and have fewer no-shows. The money goes straight to your own account, without commission.`,
    connectLabel: msg`Connect payout account`,
  },
  incomplete: {
    label: msg`Details needed`,
    tone: 'warning',
    icon: TriangleAlert,
    message: msg`The payment provider needs more details before clients can pay online.`,
    connectLabel: msg`Continue connecting`,
  },
  in_review: {
    label: msg`In review`,
    tone: 'slate',
    icon: Hourglass,
    message: msg`The payment provider is checking your details. After that, clients can pay online.`,
  },
  ready: {
    label: msg`Connected`,
    tone: 'primary',
    icon: CircleCheck,
    message: msg`Payments with iDEAL | Wero go straight to your own account.`,
  },
};

export function PayoutCard({ account: { status, dashboardUrl } }: { account: PayoutAccount }): ReactNode {
  const { t } = useLingui();
  const { openUrl } = useDependencies();
  const { showError } = useToasts();
  const connectAccount = useConnectPayoutAccount();
  const { label, tone, icon, message, connectLabel } = APPEARANCE_BY_STATUS[status];

  return (
    <Card gap="md">
      <Row gap="sm" canWrap style={styles.header}>
        <Text isStrong headingLevel={2}>{t`Payout account`}</Text>
        <Badge label={t(label)} tone={tone} icon={icon} />
      </Row>
      <Text variant="detail" color="textMuted">
        {t(message)}
      </Text>
      <ErrorNotice error={connectAccount.error} />
      {connectLabel && (
        <Button label={t(connectLabel)} isLoading={connectAccount.isPending} onPress={() => connectAccount.mutate()} />
      )}
      {!connectLabel && dashboardUrl !== null && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t`Balance and payouts`}
          onPress={() => openUrl(dashboardUrl).catch(showError)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
