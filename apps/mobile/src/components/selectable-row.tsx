import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

const ICONS_BY_ROLE = {
  checkbox: { selected: SquareCheck, unselected: Square },
  radio: { selected: CircleCheck, unselected: Circle },
};

interface SelectableRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SelectableRow({ isSelected, ...rowProps }: SelectableRowProps): ReactNode {
  const icons = ICONS_BY_ROLE[rowProps.role];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailing={
        <Icon
          icon={isSelected ? icons.selected : icons.unselected}
          color={isSelected ? 'primary' : 'outline'}
          size={24}
        />
      }
    />
  );
}
