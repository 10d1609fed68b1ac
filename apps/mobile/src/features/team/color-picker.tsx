import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { STAFF_COLORS } from '@salon/domain/staff-colors';
import { Field } from '@salon/ui/components/field';
import { Row } from '@salon/ui/components/layout';
import { Touchable } from '@salon/ui/components/touchable';
import { lightColors } from '@salon/ui/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@salon/ui/theme/metrics';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const COLOR_NAMES: Record<(typeof STAFF_COLORS)[number], MessageDescriptor> = {
  '#2f6fde': msg`Blue`,
  '#c2410c': msg`Orange`,
  '#15803d': msg`Green`,
  '#9333ea': msg`Purple`,
  '#db2777': msg`Pink`,
  '#0e7490': msg`Teal`,
  '#a16207': msg`Ochre`,
  '#64748b': msg`Grey`,
};

export function ColorPicker({ value, onChange }: { value: string; onChange: (color: string) => void }): ReactNode {
  const { t } = useLingui();
  const label = t`Colour in the calendar`;

  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} canWrap>
        {STAFF_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(COLOR_NAMES[color])}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Check color={lightColors.surface} size={20} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: spacing.xs },
  swatch: { flex: 1, borderRadius: MIN_TOUCH_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
});
