import { useLingui } from '@lingui/react/macro';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short choice above the current screen, shown while it is mounted. Text input belongs in a `FormScreen`. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} style={[styles.container, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Column isFlexible>
              <Text variant="heading" headingLevel={2}>
                {title}
              </Text>
            </Column>
            <IconButton icon={X} color="textMuted" label={t`Close`} onPress={onClose} />
          </Row>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { maxHeight: '88%', borderTopLeftRadius: BORDER_RADIUS, borderTopRightRadius: BORDER_RADIUS },
  header: { paddingTop: spacing.sm, paddingLeft: SCREEN_MARGIN, paddingRight: spacing.xs },
  content: { gap: spacing.md, padding: SCREEN_MARGIN, paddingTop: spacing.sm },
});
