import { useLingui } from '@lingui/react/macro';
import { Icon } from '@salon/ui/components/icon';
import { IconButton } from '@salon/ui/components/icon-button';
import { Row } from '@salon/ui/components/layout';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, spacing, typography } from '@salon/ui/theme/metrics';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  return (
    <Row gap="sm" style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon={CircleX} color="textMuted" label={t`Clear search`} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: BORDER_RADIUS },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: typography.body.fontSize },
});
