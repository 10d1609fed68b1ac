import type { QueryState } from '@salon/ui/components/query-content';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies, type DeviceContact } from '../../dependencies';

/** Reads the address book once. A query would repeat the permission request whenever the app refetches. */
export function useDeviceContacts(): QueryState<DeviceContact[] | null> {
  const { listContacts } = useDependencies();
  const { data, error, mutate } = useMutation({ mutationFn: () => listContacts() });
  useEffect(() => mutate(), [mutate]);
  return { data, error, isPaused: false, refetch: () => Promise.resolve(mutate()) };
}
