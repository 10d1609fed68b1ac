import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { createClientSearchIndex, searchClients } from '@salon/domain/client-search';
import { Separator } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { Column } from '@salon/ui/components/layout';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../components/search-field';
import { usePullToRefresh } from '../../components/use-pull-to-refresh';
import { ClientRow } from './client-row';

interface ClientListProps {
  clients: Client[];
  onSelect: (client: Client) => void;
  onRefresh?: () => Promise<unknown>;
  renderHeader?: (query: string) => ReactElement;
}

/** A search field above a virtualized list. It fills its screen. */
export function ClientList({ clients, onSelect, onRefresh, renderHeader }: ClientListProps): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Client>>(null);
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createClientSearchIndex(clients), [clients]);
  const matchingClients = useMemo(() => searchClients(searchIndex, query), [searchIndex, query]);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToTop({ animated: false });
  }

  function selectClient(client: Client): void {
    Keyboard.dismiss();
    onSelect(client);
  }

  return (
    <Column isFlexible>
      <View style={styles.searchBar}>
        <SearchField label={t`Name, phone or e-mail`} value={query} onChange={changeQuery} />
      </View>
      <FlashList
        ref={listRef}
        data={matchingClients}
        keyExtractor={(client) => client.id}
        renderItem={({ item }) => <ClientRow client={item} onPress={() => selectClient(item)} />}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={renderHeader?.(query)}
        ListEmptyComponent={query ? <EmptyState icon={SearchX} tone="neutral" title={t`No clients found`} /> : null}
        // By default the list would follow a visible row to its index in the new results.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        {...(onRefresh && refreshProps)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ searchBar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm } });
