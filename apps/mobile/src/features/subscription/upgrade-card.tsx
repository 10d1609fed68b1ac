import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useOpenBillingPage } from './subscription-queries';

export function UpgradeCard(): ReactNode {
  const { t } = useLingui();
  const upgrade = useOpenBillingPage('upgrade');
  const benefits = [t`Unlimited online bookings`, t`Unlimited services`, t`A fixed price, never a commission`];

  return (
    <Card gap="lg">
      <Text variant="heading" headingLevel={2}>{t`Grow with Pro`}</Text>
      <Column gap="sm">
        {benefits.map((benefit) => (
          <Row key={benefit} gap="md">
            <Icon icon={Check} color="primary" />
            <Column isFlexible>
              <Text>{benefit}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Column gap="sm">
        <ErrorNotice error={upgrade.error} />
        <Button label={t`Upgrade to Pro`} isLoading={upgrade.isPending} onPress={() => upgrade.mutate()} />
        <Text variant="caption" color="textMuted" isCentered>{t`You see the price before you pay.`}</Text>
      </Column>
    </Card>
  );
}
