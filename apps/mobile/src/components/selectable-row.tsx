import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

interface SelectableRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SelectableRow({ isSelected, ...rowProps }: SelectableRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailing={<Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'outline'} size={24} />}
    />
  );
}
