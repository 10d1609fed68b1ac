import { QueryContent, type QueryState } from '@salon/ui/components/query-content';
import type { ReactNode } from 'react';
import { NotFoundState } from './not-found-state';

interface RecordContentProps<Data> {
  /** Its `data` is `null` if the record does not exist. */
  query: QueryState<Data | null>;
  children: (record: Data) => ReactNode;
}

export function RecordContent<Data>({ query, children }: RecordContentProps<Data>): ReactNode {
  return <QueryContent query={query}>{(record) => (record ? children(record) : <NotFoundState />)}</QueryContent>;
}
