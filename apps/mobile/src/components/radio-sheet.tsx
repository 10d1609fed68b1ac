import type { ReactNode } from 'react';
import { BottomSheet } from './bottom-sheet';
import { RadioList, type RadioListProps } from './radio-list';

interface RadioSheetProps<Value> extends RadioListProps<Value> {
  title: string;
  onClose: () => void;
}

/** Closes when an option is pressed, and calls `onChange` if that option is not the current `value`. */
export function RadioSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: RadioSheetProps<Value>): ReactNode {
  function selectValue(newValue: Value): void {
    onClose();
    if (newValue !== value) onChange(newValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <RadioList options={options} value={value} onChange={selectValue} />
    </BottomSheet>
  );
}
