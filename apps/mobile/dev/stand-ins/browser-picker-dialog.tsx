import { Button } from '@salon/ui/components/button';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../src/components/bottom-sheet';
import type { PickerDialogProps } from '../../src/dependencies';

export function BrowserPickerDialog({ mode, title, value, onConfirm, onCancel }: PickerDialogProps): ReactNode {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={selectedValue}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={{ font: '20px system-ui', padding: 12 }}
      />
      <Button label="OK" disabled={!selectedValue} onPress={() => onConfirm(selectedValue)} />
    </BottomSheet>
  );
}
