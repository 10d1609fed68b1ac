import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { IconButton } from '@salon/ui/components/icon-button';
import { ListRow } from '@salon/ui/components/list-row';
import { useColors } from '@salon/ui/theme/colors';
import { FLOATING_SHADOW } from '@salon/ui/theme/metrics';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/bottom-sheet';
import { openNewAppointment, openNewTimeBlock, type SlotParams } from './calendar-links';

const BUTTON_SIZE = 56;

export function AddButton({ slot }: { slot: SlotParams }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function selectForm(openForm: (slot: SlotParams) => void): void {
    setIsMenuOpen(false);
    openForm(slot);
  }

  return (
    <>
      <IconButton
        icon={Plus}
        color="onPrimary"
        label={t`Add`}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.button, { backgroundColor: colors.primary }]}
      />
      {isMenuOpen && (
        <BottomSheet title={t`Add`} onClose={() => setIsMenuOpen(false)}>
          <ListCard>
            <ListRow icon={CalendarPlus} title={t`New appointment`} onPress={() => selectForm(openNewAppointment)} />
            <ListRow icon={CalendarOff} title={t`Block time`} onPress={() => selectForm(openNewTimeBlock)} />
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginLeft: 'auto',
    borderRadius: BUTTON_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
});
