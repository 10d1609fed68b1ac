import { useLingui } from '@lingui/react/macro';
import type { LocalDate } from '@salon/domain/local-date';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useDayWaitlist } from '../schedule/waitlist-queries';
import { FloatingButton } from './floating-button';

/** Renders nothing unless someone is waiting for `date`. */
export function WaitlistButton({ date }: { date: LocalDate }): ReactNode {
  const { t } = useLingui();
  const entryCount = useDayWaitlist(date).data?.length ?? 0;

  if (entryCount === 0) return null;
  return (
    <FloatingButton
      icon={BellRing}
      label={t`${entryCount} on the waitlist`}
      onPress={() => router.push(`/day-waitlist/${date}`)}
    />
  );
}
