import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Section } from '@salon/ui/components/section';
import { Fragment, useState, type ReactNode } from 'react';

const PAGE_SIZE = 50;

interface PagedSectionProps<Item> {
  title: string;
  items: Item[];
  initialCount?: number;
  renderItem: (item: Item) => ReactNode;
}

/** Shows the start of a list that can have thousands of rows, so that the sections below it stay within reach. */
export function PagedSection<Item>({ title, items, initialCount = 5, renderItem }: PagedSectionProps<Item>): ReactNode {
  const { t } = useLingui();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;

  return (
    <Section title={`${title} (${items.length})`}>
      <ListCard>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
        {items.length > visibleCount && (
          <Button variant="plain" label={t`Show more`} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </ListCard>
    </Section>
  );
}
