import { useLingui } from '@lingui/react/macro';
import { Field, type FieldProps } from '@salon/ui/components/field';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS } from '@salon/ui/theme/metrics';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  ...fieldProps
}: StepperProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { label } = fieldProps;

  return (
    <Field {...fieldProps}>
      <Row style={[styles.control, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        <IconButton
          icon={Minus}
          label={t`Decrease: ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <Column isFlexible>
          <Text isCentered isNumeric aria-live="polite">
            {formatValue(value)}
          </Text>
        </Column>
        <IconButton
          icon={Plus}
          label={t`Increase: ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ control: { minHeight: 48, borderWidth: 1, borderRadius: BORDER_RADIUS } });
