import { Icon } from '@salon/ui/components/icon';
import { Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

interface SalonLinkProps {
  icon: LucideIcon;
  title: string;
  href: Href;
  /** The current state of the setting, in a word or a number. */
  value?: string | number;
}

export function SalonLink({ icon, title, href, value }: SalonLinkProps): ReactNode {
  const trailing = (
    <Row gap="xs">
      <Text variant="detail" color="textMuted" isNumeric>
        {value}
      </Text>
      <Icon icon={ChevronRight} color="outline" />
    </Row>
  );
  return <ListRow icon={icon} title={title} trailing={trailing} onPress={() => router.push(href)} />;
}
