import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, useColors, type Tone } from '../theme/colors';
import { BORDER_RADIUS, spacing } from '../theme/metrics';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Details or an action, below the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'neutral', icon, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, fill } = TONES[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon ?? (isProblem ? TriangleAlert : Info)} color={foreground} />
      <Column gap="sm" isFlexible>
        <Text variant="detail" role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: BORDER_RADIUS } });
