import { Chip } from '@salon/ui/components/chip';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDependencies, type PickerDialogProps } from '../dependencies';

interface PickerButtonProps extends Pick<PickerDialogProps, 'mode' | 'value'> {
  label: string;
  onChange: (value: string) => void;
}

/** Shows a date or a time, and opens the platform's picker to change it. */
export function PickerButton({ mode, label, value, onChange }: PickerButtonProps): ReactNode {
  const { PickerDialog } = useDependencies();
  const { formatShortDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatShortDate(value) : value;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(newValue: string): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Chip label={valueText} aria-label={`${label}, ${valueText}`} onPress={openPicker} />
      {isOpen && (
        <PickerDialog
          mode={mode}
          title={label}
          // A picker has no 24:00.
          value={value === '24:00' ? '00:00' : value}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
