import { useLingui } from '@lingui/react/macro';
import type { PublicService } from '@salon/api/routes/public-business';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { IconButton } from '@salon/ui/components/icon-button';
import { ListRow } from '@salon/ui/components/list-row';
import type { TouchableProps } from '@salon/ui/components/touchable';
import { useDescribeTotalPrice } from '@salon/ui/i18n/use-describe-total-price';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ServiceRow } from '../components/service-row';
import type { StepParams } from '../hrefs';
import { listAddableServices, toStepParams, type Selection } from '../selection';

interface SelectedServicesProps {
  selection: Selection;
  getChangeProps: (changes: StepParams) => TouchableProps;
}

export function SelectedServices({ selection, getChangeProps }: SelectedServicesProps): ReactNode {
  const { t } = useLingui();
  const { formatDuration } = useFormatters();
  const describeTotalPrice = useDescribeTotalPrice();
  const [isExpanded, setIsExpanded] = useState(false);
  const { services } = selection;
  const addableServices = listAddableServices(selection);

  function getServicesProps(newServices: PublicService[]): TouchableProps {
    return getChangeProps(toStepParams({ ...selection, services: newServices }));
  }

  return (
    <ListCard>
      {services.map((service) => (
        <ListRow
          key={service.id}
          title={service.name}
          subtitle={`${formatDuration(service.durationMin)} · ${describeTotalPrice([service])}`}
          trailing={
            services.length > 1 && (
              <IconButton
                icon={X}
                color="textMuted"
                label={t`Remove ${{ serviceName: service.name }}`}
                {...getServicesProps(services.filter((other) => other !== service))}
              />
            )
          }
        />
      ))}
      {addableServices.length > 0 && (
        <Button
          variant="plain"
          icon={isExpanded ? ChevronUp : Plus}
          label={t`Add a service`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded &&
        addableServices.map((service) => (
          <ServiceRow key={service.id} service={service} icon={Plus} {...getServicesProps([...services, service])} />
        ))}
    </ListCard>
  );
}
