import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useActionRunner } from '../../components/use-action-runner';
import { useCurrentTime } from '../../components/use-current-time';
import { getPrimaryAction, listSecondaryActions, type DetailAction } from './detail-actions';
import { createRebookUrl, getDefaultWeekCount, getRebookingDate } from './rebook';
import { useAppointmentWrites } from './use-appointment-writes';
import { useMarkCompleted } from './use-mark-completed';
import { useMarkNoShow } from './use-mark-no-show';

export interface ActionButton {
  label: string;
  icon: LucideIcon;
  variant?: 'destructive';
  disabled?: boolean;
  onPress: () => void;
}

export function useActionButtons(
  appointment: Appointment,
  onCancel: () => void,
): { primaryButton: ActionButton; secondaryButtons: ActionButton[] } {
  const { t } = useLingui();
  const now = useCurrentTime();
  const { runAction, isRunning } = useActionRunner();
  const { reopenAppointment } = useAppointmentWrites(appointment);
  const markCompleted = useMarkCompleted(appointment);
  const confirmAndMarkNoShow = useMarkNoShow(appointment);

  const rebookingDate = getRebookingDate(appointment, getDefaultWeekCount(appointment), now);
  const rebookUrl = createRebookUrl(appointment, rebookingDate);
  const moveUrl = `/appointments/${appointment.id}/move`;

  const buttons: Record<DetailAction, ActionButton> = {
    complete: { label: t`Mark completed`, icon: Check, onPress: () => runAction(markCompleted) },
    no_show: { label: t`Mark no-show`, icon: UserX, onPress: () => runAction(confirmAndMarkNoShow) },
    reopen: { label: t`Undo`, icon: Undo2, onPress: () => runAction(reopenAppointment) },
    move: { label: t`Move`, icon: CalendarClock, onPress: () => router.push(moveUrl) },
    rebook: { label: t`Book again`, icon: CalendarPlus, onPress: () => router.push(rebookUrl) },
    cancel: { label: t`Cancel`, icon: CalendarX, variant: 'destructive', onPress: onCancel },
  };
  const getButton = (action: DetailAction): ActionButton => ({ ...buttons[action], disabled: isRunning });

  return {
    primaryButton: getButton(getPrimaryAction(appointment, now)),
    secondaryButtons: listSecondaryActions(appointment, now).map(getButton),
  };
}
