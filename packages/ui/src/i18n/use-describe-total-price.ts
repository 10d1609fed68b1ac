import { useLingui } from '@lingui/react/macro';
import { sumBy } from '@salon/domain/sum-by';
import { useFormatters } from './use-formatters';

/** Returns a function that formats the summed price of `services`, as `€ 25,00` or `vanaf € 25,00`. */
export function useDescribeTotalPrice(): (services: { priceCents: number; isFromPrice: boolean }[]) => string {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();

  return (services) => {
    const price = formatPrice(sumBy(services, ({ priceCents }) => priceCents));
    return services.some(({ isFromPrice }) => isFromPrice) ? t`from ${price}` : price;
  };
}
