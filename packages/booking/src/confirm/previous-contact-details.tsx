import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';

/** Replaces the contact fields in a rebooking. It shows no values, because a management link does not reveal them. */
export function PreviousContactDetails(): ReactNode {
  const { t } = useLingui();
  const { setPreviousBooking } = useBookingContext();

  return (
    <ListCard>
      <ListRow
        icon={UserCheck}
        title={t`Same details as last time`}
        subtitle={t`We use the name, phone number and e-mail address that you entered then.`}
      />
      <Button variant="plain" label={t`Use other details`} onPress={() => setPreviousBooking(null)} />
    </ListCard>
  );
}
