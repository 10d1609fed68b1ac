import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '@salon/ui/i18n/use-formatters';

/** Returns a function that formats a service's price, as `€ 25,00` or `vanaf € 25,00`. */
export function usePriceLabel(): (service: { priceCents: number; isFromPrice: boolean }) => string {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  return ({ priceCents, isFromPrice }) => {
    const price = formatPrice(priceCents);
    return isFromPrice ? t`from ${price}` : price;
  };
}
