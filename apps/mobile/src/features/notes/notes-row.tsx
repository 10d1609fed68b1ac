import { useLingui } from '@lingui/react/macro';
import { Icon } from '@salon/ui/components/icon';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { spacing } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function NotesRow({ title, notes, editUrl }: { title: string; notes: string; editUrl: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable onPress={() => router.push(editUrl)} style={styles.row}>
      <Column gap="xs" isFlexible>
        <Text variant="caption" color="textMuted" isStrong>
          {title}
        </Text>
        {notes ? <Text>{notes}</Text> : <Text color="primary">{t`Add a note`}</Text>}
      </Column>
      <Icon icon={Pencil} color="outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
