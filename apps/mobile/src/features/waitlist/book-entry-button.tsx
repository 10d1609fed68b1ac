import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import type { WaitlistEntry } from '@salon/api/routes/waitlist';
import { findMatchingClient } from '@salon/domain/client-matching';
import { Button } from '@salon/ui/components/button';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useActionRunner } from '../../components/use-action-runner';
import { useDependencies } from '../../dependencies';
import { useEnqueueWrite } from '../../offline/use-enqueue-write';
import { useBusiness } from '../business/business-queries';
import { useClients } from '../clients/client-queries';
import { useCalendarWeek } from '../schedule/calendar-queries';
import { useServices } from '../services/service-queries';
import { useStaff } from '../staff/staff-queries';
import { suggestEntrySlot } from './suggest-entry-slot';

/** Opens the form for a new appointment with what `entry` asks for. */
export function BookEntryButton({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useLingui();
  const { createUuid, getCurrentTime } = useDependencies();
  const { runAction, isRunning } = useActionRunner();
  const enqueueWrite = useEnqueueWrite();
  const { data: business } = useBusiness();
  const { data: staff } = useStaff();
  const { data: calendar } = useCalendarWeek(entry.date);
  const { data: services } = useServices();
  const { data: clients } = useClients();
  const isLoaded = business && staff && calendar && services && clients;
  const { name, phone, email, serviceIds } = entry;

  async function findOrCreateClientId(existingClients: Client[]): Promise<string> {
    const client = findMatchingClient(existingClients, entry);
    if (client) return client.id;

    const id = createUuid();
    await enqueueWrite({ routeKey: 'POST /api/clients', body: { id, name, phone, email } });
    return id;
  }

  async function openForm(): Promise<void> {
    if (!isLoaded) return;
    const slot = suggestEntrySlot(entry, { business, staff, calendar }, services, getCurrentTime());
    const clientId = await findOrCreateClientId(clients);
    router.push({ pathname: '/appointments/new', params: { ...slot, clientId, serviceIds: serviceIds.join(',') } });
  }

  return (
    <Button
      icon={CalendarPlus}
      label={t`Book`}
      aria-label={t`Book ${name}`}
      disabled={!isLoaded || isRunning}
      onPress={() => runAction(openForm)}
    />
  );
}
