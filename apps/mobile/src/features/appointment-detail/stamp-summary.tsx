import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { isRewardReady } from '@salon/domain/loyalty';
import { Icon } from '@salon/ui/components/icon';
import { Row } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import Gift from 'lucide-react-native/icons/gift';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useBusiness } from '../business/business-queries';
import { RedeemRewardButton } from '../clients/redeem-reward-button';

export function StampSummary({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const { data: business } = useBusiness();
  if (!business?.loyaltyEnabled) return null;

  const { loyaltyVisitsNeeded: visitsNeeded, loyaltyReward } = business;
  const { id, stampCount } = client;

  if (isRewardReady(client, business)) {
    return (
      <Notice tone="warning" icon={Gift} message={t`Reward ready`}>
        {loyaltyReward ? <Text isStrong>{loyaltyReward}</Text> : null}
        <RedeemRewardButton clientId={id} visitsNeeded={visitsNeeded} />
      </Notice>
    );
  }
  return (
    <Row gap="sm">
      <Icon icon={Stamp} color="primary" size={18} />
      <Text variant="detail" isNumeric>{t`${stampCount} of ${visitsNeeded} stamps`}</Text>
    </Row>
  );
}
