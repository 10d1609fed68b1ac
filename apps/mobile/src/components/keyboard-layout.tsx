import { Column } from '@salon/ui/components/layout';
import { useColors } from '@salon/ui/theme/colors';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Scrolling content with a footer. The keyboard covers neither the footer nor the focused field. */
export function KeyboardLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Column isFlexible>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Column
          gap="sm"
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.background,
              borderColor: colors.separator,
              paddingBottom: insets.bottom + spacing.md,
            },
          ]}
        >
          {footer}
        </Column>
      </KeyboardStickyView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: SCREEN_MARGIN },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
});
