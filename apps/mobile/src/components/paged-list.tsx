import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Fragment, useState, type ReactNode } from 'react';

export interface PagedListProps<Item> {
  items: Item[];
  initialCount?: number;
  /** The number of rows that each press adds. */
  pageSize: number;
  renderItem: (item: Item) => ReactNode;
}

/** Shows the start of a list that can have thousands of rows, so that the content below it needs little scrolling. */
export function PagedList<Item>({ items, initialCount = 5, pageSize, renderItem }: PagedListProps<Item>): ReactNode {
  const { t } = useLingui();
  const [visibleCount, setVisibleCount] = useState(initialCount);

  return (
    <ListCard>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <Button variant="plain" label={t`Show more`} onPress={() => setVisibleCount(visibleCount + pageSize)} />
      )}
    </ListCard>
  );
}
