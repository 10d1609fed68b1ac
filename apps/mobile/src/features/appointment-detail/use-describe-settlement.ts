import { useLingui } from '@lingui/react/macro';
import type { Settlement } from '@salon/domain/settlement';
import { useFormatters } from '@salon/ui/i18n/use-formatters';

export function useDescribeSettlement(): (settlement: Settlement) => string {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();

  return ({ keptCents, refundCents }) => {
    const deposit = formatPrice(keptCents);
    const refund = formatPrice(refundCents);

    const sentences = [];
    if (keptCents > 0) sentences.push(t`You keep the deposit of ${deposit}.`);
    if (refundCents > 0) sentences.push(t`The client gets ${refund} back.`);
    return sentences.length > 0 ? sentences.join(' ') : t`There is no payment to keep or refund.`;
  };
}
