import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { StaffMember } from '@salon/api/routes/staff';
import { ListRow } from '@salon/ui/components/list-row';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { WEEKDAYS_FROM_MONDAY } from '../opening-hours/weekly-hours';
import { useServices } from '../services/service-queries';
import { StaffAvatar } from './staff-avatar';

export function StaffRow({ member, onPress }: { member: StaffMember; onPress?: () => void }): ReactNode {
  const { t } = useLingui();
  const { formatShortWeekday } = useFormatters();
  const { data: services = [] } = useServices();
  const { serviceIds, workingHours } = member;

  // `serviceIds` can include deleted services.
  const serviceCount = services.filter(({ id }) => serviceIds?.includes(id)).length;
  const servicesText = serviceIds
    ? t`${plural(serviceCount, { one: '# service', other: '# services' })}`
    : t`All services`;
  const workingDays = WEEKDAYS_FROM_MONDAY.filter((weekday) =>
    workingHours?.some((hours) => hours.weekday === weekday),
  );
  const hoursText = workingHours ? workingDays.map(formatShortWeekday).join(', ') : t`All opening hours`;

  return (
    <ListRow
      title={member.name}
      subtitle={member.active ? [servicesText, hoursText || t`No working hours`].join('\n') : t`Archived`}
      leading={<StaffAvatar member={member} />}
      onPress={onPress}
    />
  );
}
