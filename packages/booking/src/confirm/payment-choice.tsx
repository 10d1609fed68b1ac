import { useLingui } from '@lingui/react/macro';
import type { PaymentOption } from '@salon/domain/payment-option';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Section } from '@salon/ui/components/section';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createToggleProps, RADIO_PAIR_PROPS } from './toggle-props';

interface PaymentChoiceProps {
  price: { priceCents: number; depositCents: number; isFromPrice: boolean };
  options: PaymentOption[];
  value: PaymentOption;
  onChange: (option: PaymentOption) => void;
}

export function PaymentChoice({ price, options, value, onChange }: PaymentChoiceProps): ReactNode {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const total = formatPrice(price.priceCents);
  const deposit = formatPrice(price.depositCents);
  const remainder = formatPrice(price.priceCents - price.depositCents);

  function describeOption(option: PaymentOption): { title: string; subtitle: string } {
    if (option === 'deposit' && price.depositCents === 0) {
      return { title: t`Pay at the salon`, subtitle: t`Nothing to pay now` };
    }
    if (option === 'deposit' && price.depositCents < price.priceCents) {
      return { title: t`Pay a ${deposit} deposit`, subtitle: t`With iDEAL | Wero, then ${remainder} at the salon` };
    }
    return { title: t`Pay the full ${total} now`, subtitle: t`With iDEAL | Wero` };
  }

  return (
    <Section title={t`Payment`}>
      {options.length > 1 ? (
        <View {...RADIO_PAIR_PROPS} aria-label={t`Payment`}>
          <ListCard>
            {options.map((option) => (
              <ListRow
                key={option}
                icon={option === value ? CircleCheck : Circle}
                trailing={false}
                {...describeOption(option)}
                {...createToggleProps('radio', option === value, () => onChange(option))}
              />
            ))}
          </ListCard>
        </View>
      ) : (
        <ListCard>
          <ListRow icon={Wallet} {...describeOption(value)} />
        </ListCard>
      )}
      {price.isFromPrice && (
        <Text
          variant="caption"
          color="textMuted"
        >{t`This is a starting price. You pay any difference at the salon.`}</Text>
      )}
    </Section>
  );
}
