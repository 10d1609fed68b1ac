import { useLingui } from '@lingui/react/macro';
import type { Service } from '@salon/api/routes/services';
import { calculateDurationMinutes, fitsOneAppointment } from '@salon/domain/service-timing';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Field } from '@salon/ui/components/field';
import { useDescribeTotalPrice } from '@salon/ui/i18n/use-describe-total-price';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { SelectableRow } from '../../components/selectable-row';

interface ServicesFieldProps {
  services: Service[];
  selectedServices: Service[];
  onChange: (serviceIds: string[]) => void;
}

/** After a choice the other services collapse, so that the date and time come into view. */
export function ServicesField({ services, selectedServices, onChange }: ServicesFieldProps): ReactNode {
  const { t } = useLingui();
  const { formatDuration } = useFormatters();
  const describeTotalPrice = useDescribeTotalPrice();
  const [isAddingService, setIsAddingService] = useState(false);

  if (services.length === 0) {
    return <Button variant="secondary" icon={Plus} label={t`Add your first service`} onPress={openNewService} />;
  }

  const otherServices = services.filter((service) => !selectedServices.includes(service));
  const isExpanded = isAddingService || selectedServices.length === 0;
  const canAddService = (service: Service): boolean => fitsOneAppointment([...selectedServices, service]);

  function describeServices(describedServices: Service[]): string {
    return `${formatDuration(calculateDurationMinutes(describedServices))} · ${describeTotalPrice(describedServices)}`;
  }

  function toggleService(service: Service): void {
    const selectedIds = selectedServices.map(({ id }) => id);
    const isSelected = selectedIds.includes(service.id);
    onChange(isSelected ? selectedIds.filter((id) => id !== service.id) : [...selectedIds, service.id]);
    setIsAddingService(false);
  }

  const total = describeServices(selectedServices);
  const visibleServices = isExpanded ? [...selectedServices, ...otherServices] : selectedServices;

  return (
    <Field label={t`Services`} hint={selectedServices.length > 1 ? t`In total ${total}` : undefined}>
      <ListCard>
        {visibleServices.map((service) => (
          <SelectableRow
            key={service.id}
            role="checkbox"
            title={service.name}
            subtitle={describeServices([service])}
            isSelected={selectedServices.includes(service)}
            disabled={!selectedServices.includes(service) && !canAddService(service)}
            onPress={() => toggleService(service)}
          />
        ))}
        {!isExpanded && otherServices.some(canAddService) && (
          <Button variant="plain" icon={Plus} label={t`Add another service`} onPress={() => setIsAddingService(true)} />
        )}
      </ListCard>
    </Field>
  );
}

function openNewService(): void {
  router.push('/services/new');
}
