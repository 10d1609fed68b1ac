import type { AppointmentSeries } from '@salon/api/routes/appointment-series';
import { QueryContent } from '@salon/ui/components/query-content';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useDependencies } from '../../dependencies';
import { useSalonData } from '../salon/use-salon-data';
import { AppointmentForm } from './appointment-form';
import {
  appointmentFormSchema,
  toDefaultValues,
  type FormOptions,
  type NewAppointmentParams,
} from './appointment-form-schema';
import { ClientStep } from './client-step';
import { SkippedDatesSummary } from './skipped-dates-summary';

export function NewAppointmentScreen(): ReactNode {
  return <QueryContent query={useSalonData()}>{(salon) => <NewAppointmentSteps {...salon} />}</QueryContent>;
}

function NewAppointmentSteps(options: FormOptions): ReactNode {
  const params = useLocalSearchParams<NewAppointmentParams>();
  const { getCurrentTime } = useDependencies();
  const form = useSchemaForm(appointmentFormSchema, toDefaultValues(params, options, getCurrentTime()));
  const { isDirty } = useFormState({ control: form.control });
  const [isChoosingClient, setIsChoosingClient] = useState(!params.clientId);
  const [incompleteSeries, setIncompleteSeries] = useState<AppointmentSeries | null>(null);

  function selectClient(clientId: string | null): void {
    form.setValue('clientId', clientId);
    setIsChoosingClient(false);
  }

  if (incompleteSeries) return <SkippedDatesSummary series={incompleteSeries} />;
  if (isChoosingClient) return <ClientStep hasUnsavedChanges={isDirty} onSelect={selectClient} />;
  return (
    <AppointmentForm
      form={form}
      services={options.services}
      onChangeClient={() => setIsChoosingClient(true)}
      onDatesSkipped={setIncompleteSeries}
    />
  );
}
