import { Section } from '@salon/ui/components/section';
import type { ReactNode } from 'react';
import { PagedList, type PagedListProps } from '../../components/paged-list';

const PAGE_SIZE = 50;

interface PagedSectionProps<Item> extends Omit<PagedListProps<Item>, 'pageSize'> {
  title: string;
}

/** Renders nothing without `items`. */
export function PagedSection<Item>({ title, items, ...listProps }: PagedSectionProps<Item>): ReactNode {
  if (items.length === 0) return null;

  return (
    <Section title={`${title} (${items.length})`}>
      <PagedList items={items} pageSize={PAGE_SIZE} {...listProps} />
    </Section>
  );
}
