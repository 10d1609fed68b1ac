import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@salon/api/errors';
import { EmptyState } from '@salon/ui/components/empty-state';
import { QueryContent, type QueryState } from '@salon/ui/components/query-content';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useBookingContext } from '../booking-provider';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The title while there is no data. */
  title: string;
  notFoundTitle: string;
  /** Renders the whole screen, including its container. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error or not-found screen until the query has data. */
export function QueryScreen<Data>({ query, title, notFoundTitle, children }: QueryScreenProps<Data>): ReactNode {
  const { t } = useLingui();
  const { ScreenContainer } = useBookingContext();
  const isNotFound = hasErrorCode(query.error, 'not_found');

  if (query.data !== undefined && !isNotFound) return children(query.data);
  return (
    <ScreenContainer title={title}>
      {isNotFound ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={notFoundTitle}
          message={t`Check the link, or ask the salon for a new one.`}
        />
      ) : (
        <QueryContent query={query}>{children}</QueryContent>
      )}
    </ScreenContainer>
  );
}
