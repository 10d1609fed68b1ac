import { useLingui } from '@lingui/react/macro';
import { useSession } from '../../session/session-context';

/** Tells an owner where the salon's exports are. The client role has no Salon tab. */
export function useExportHint(): string {
  const { t } = useLingui();
  const { user } = useSession();
  return user?.role === 'owner'
    ? t`Clients, appointments and payments are under Salon › Import and export.`
    : t`To export clients, appointments and payments, first switch to your salon.`;
}
