import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toTimeOfDay } from '@salon/domain/wall-clock';
import { Button } from '@salon/ui/components/button';
import { Column } from '@salon/ui/components/layout';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { BottomSheet } from '../components/bottom-sheet';
import type { PickerDialogProps } from '../dependencies';

const MINUTE_INTERVAL = 5;
const MONDAY = 1;
// Both regions have a 24-hour clock and weeks that start on Monday.
const PICKER_LOCALES = { nl: 'nl-NL', en: 'en-GB' };

export const NativePickerDialog = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerDialog;

function AndroidPickerDialog({ mode, value, onConfirm, onCancel }: PickerDialogProps): ReactNode {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(fromDeviceDate(mode, date)));
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toDeviceDate(mode, value),
      is24Hour: true,
      minuteInterval: MINUTE_INTERVAL,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      // Otherwise this component would stay mounted, and its button could not open the picker again.
      onError: () => cancelPicker(),
    });
  }, [mode, value]);

  return null;
}

function IosPickerDialog({ mode, title, value, onConfirm, onCancel }: PickerDialogProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const locale = useLocale();
  const [selectedDate, setSelectedDate] = useState(toDeviceDate(mode, value));

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <Column align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          locale={PICKER_LOCALES[locale]}
          minuteInterval={MINUTE_INTERVAL}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </Column>
      <Button label={t`Done`} onPress={() => onConfirm(fromDeviceDate(mode, selectedDate))} />
    </BottomSheet>
  );
}

// The pickers show a Date in the device's time zone, so these two copy the wall-clock fields and convert nothing.
function toDeviceDate(mode: PickerDialogProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
}

function fromDeviceDate(mode: PickerDialogProps['mode'], date: Date): string {
  if (mode === 'time') return toTimeOfDay(date.getHours() * 60 + date.getMinutes());
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}
