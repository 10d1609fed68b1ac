import { useLingui } from '@lingui/react/macro';
import { sumBy } from '@salon/domain/sum-by';
import { useFormatters } from '@salon/ui/i18n/use-formatters';

export function useDescribeTotalPrice(): (services: { priceCents: number; isFromPrice: boolean }[]) => string {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();

  return (services) => {
    const price = formatPrice(sumBy(services, ({ priceCents }) => priceCents));
    return services.some(({ isFromPrice }) => isFromPrice) ? t`from ${price}` : price;
  };
}
