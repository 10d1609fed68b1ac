import { ListRow } from '@salon/ui/components/list-row';
import { lightColors, useColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, disabled, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={lightColors.surface}
          trackColor={{ true: colors.primary, false: colors.outline }}
        />
      }
    />
  );
}
