import { useLingui } from '@lingui/react/macro';
import type { AppointmentSeries } from '@salon/api/routes/appointment-series';
import type { Service } from '@salon/api/routes/services';
import { selectByIds } from '@salon/domain/select-by-ids';
import { getDatePart } from '@salon/domain/wall-clock';
import { FormTextField } from '@salon/ui/components/form-text-field';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/form-screen';
import { SlotFields } from '../appointments/slot-fields';
import { StaffField } from '../appointments/staff-field';
import type { AppointmentFormHandle } from './appointment-form-schema';
import { RecurrenceFields } from './recurrence-fields';
import { SelectedClientCard } from './selected-client-card';
import { ServicesField } from './services-field';
import { useSubmitAppointment } from './use-submit-appointment';

interface AppointmentFormProps {
  form: AppointmentFormHandle;
  services: Service[];
  onChangeClient: () => void;
  onDatesSkipped: (series: AppointmentSeries) => void;
}

export function AppointmentForm({ form, services, onChangeClient, onDatesSkipped }: AppointmentFormProps): ReactNode {
  const { t } = useLingui();
  const { control } = form;
  const submitAppointment = useSubmitAppointment(services, onDatesSkipped);
  const clientId = useWatch({ control, name: 'clientId' });
  const { field: serviceIds } = useController({ control, name: 'serviceIds' });
  const { field: start } = useController({ control, name: 'start' });
  const { field: staffId } = useController({ control, name: 'staffId' });
  const { field: recurrence } = useController({ control, name: 'recurrence' });
  const selectedServices = selectByIds(services, serviceIds.value);

  return (
    <FormScreen
      title={t`New appointment`}
      form={form}
      isSubmitDisabled={selectedServices.length === 0}
      onSubmit={submitAppointment}
    >
      <SelectedClientCard clientId={clientId} onPress={onChangeClient} />
      <ServicesField services={services} selectedServices={selectedServices} onChange={serviceIds.onChange} />
      <StaffField staffId={staffId.value} serviceIds={serviceIds.value} onChange={staffId.onChange} />
      <SlotFields
        proposal={{ start: start.value, staffId: staffId.value, services: selectedServices }}
        onChangeStart={start.onChange}
      />
      <RecurrenceFields firstDate={getDatePart(start.value)} value={recurrence.value} onChange={recurrence.onChange} />
      <FormTextField form={form} name="notes" label={t`Notes`} hint={t`Clients never see these.`} multiline />
    </FormScreen>
  );
}
