import { useLingui } from '@lingui/react/macro';
import type { AppointmentStatus } from '@salon/domain/appointment-status';
import type { ReactNode } from 'react';
import { STATUS_APPEARANCE } from '../theme/status-appearance';
import { Badge } from './badge';

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  const { t } = useLingui();
  const { label, tone, icon } = STATUS_APPEARANCE[status];
  return <Badge label={t(label)} tone={tone} icon={icon} />;
}
