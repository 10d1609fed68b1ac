import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { AppointmentStatus } from '@salon/domain/appointment-status';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type { Tone } from './colors';

export const STATUS_APPEARANCE: Record<AppointmentStatus, { tone: Tone; icon: LucideIcon; label: MessageDescriptor }> =
  {
    pending_payment: { tone: 'warning', icon: Hourglass, label: msg`Awaiting payment` },
    confirmed: { tone: 'primary', icon: CalendarCheck, label: msg`Confirmed` },
    completed: { tone: 'slate', icon: Check, label: msg`Completed` },
    no_show: { tone: 'danger', icon: UserX, label: msg`No-show` },
    cancelled: { tone: 'neutral', icon: X, label: msg`Cancelled` },
  };
