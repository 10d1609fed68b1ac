import type { Service } from '@salon/api/routes/services';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../dependencies';
import { SortableServiceRow } from './sortable-service-row';

interface SortableServiceListProps {
  services: Service[];
  onChange: (services: Service[]) => void;
}

export function SortableServiceList({ services, onChange }: SortableServiceListProps): ReactNode {
  const { haptics } = useDependencies();
  // The order that a drop would give. The rows keep their real order during a drag, so the gesture is not interrupted.
  const [previewOrder, setPreviewOrder] = useState<Service[] | null>(null);
  const visibleOrder = previewOrder ?? services;

  function previewMove(service: Service, targetIndex: number): void {
    if (visibleOrder.indexOf(service) === targetIndex) return;
    haptics.signalSelection();
    setPreviewOrder(moveService(services, service, targetIndex));
  }

  function commitMove(service: Service, targetIndex: number): void {
    setPreviewOrder(null);
    onChange(moveService(services, service, targetIndex));
  }

  return (
    <View>
      {services.map((service, index) => (
        <SortableServiceRow
          key={service.id}
          name={service.name}
          index={index}
          visibleIndex={visibleOrder.findIndex(({ id }) => id === service.id)}
          lastIndex={services.length - 1}
          onDrag={(targetIndex) => previewMove(service, targetIndex)}
          onMove={(targetIndex) => commitMove(service, targetIndex)}
        />
      ))}
    </View>
  );
}

function moveService(services: Service[], service: Service, targetIndex: number): Service[] {
  const otherServices = services.filter((other) => other !== service);
  return [...otherServices.slice(0, targetIndex), service, ...otherServices.slice(targetIndex)];
}
