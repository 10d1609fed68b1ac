import { Card } from '@salon/ui/components/card';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import { SCREEN_MARGIN } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

// With large text the dialog scrolls, and its ends have to clear the status bar and the home indicator.
const VERTICAL_MARGIN = 64;

interface DialogProps {
  title: string;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const colors = useColors();
  return (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.container}
      >
        {/* In a browser, `tabIndex` gives the card the initial focus, instead of its first button. */}
        <Card gap="md" tabIndex={-1} onAccessibilityEscape={onClose} style={styles.card}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: VERTICAL_MARGIN,
  },
  card: { width: '100%', maxWidth: 400, alignSelf: 'center' },
});
