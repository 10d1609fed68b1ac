import { useLingui } from '@lingui/react/macro';
import type { LoyaltyCard } from '@salon/api/routes/account';
import { Section } from '@salon/ui/components/section';
import { StampCard } from '@salon/ui/components/stamp-card';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';

export function StampCardsSection({ cards }: { cards: LoyaltyCard[] }): ReactNode {
  const { t } = useLingui();
  // A family that shares an e-mail address has a card per person.
  const hasSeveralHolders = new Set(cards.map(({ clientName }) => clientName)).size > 1;

  return (
    <Section title={t`Your stamps`}>
      {cards.map(({ id, business, stampCount, clientName }) => (
        <StampCard
          key={id}
          businessName={business.name}
          stampCount={stampCount}
          visitsNeeded={business.loyaltyVisitsNeeded}
          reward={business.loyaltyReward}
        >
          {hasSeveralHolders && (
            <Text variant="detail" isStrong isCentered>
              {clientName}
            </Text>
          )}
        </StampCard>
      ))}
    </Section>
  );
}
