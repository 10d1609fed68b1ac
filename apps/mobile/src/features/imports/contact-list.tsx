import { useLingui } from '@lingui/react/macro';
import { createClientSearchIndex, searchClients } from '@salon/domain/client-search';
import { Button } from '@salon/ui/components/button';
import { Separator } from '@salon/ui/components/card';
import { EmptyState } from '@salon/ui/components/empty-state';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../components/search-field';
import { SelectableRow } from '../../components/selectable-row';
import type { DeviceContact } from '../../dependencies';

interface ContactListProps {
  contacts: DeviceContact[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  /** Shown above the search field. */
  children: ReactNode;
}

export function ContactList({ contacts, selectedIds, onChange, children }: ContactListProps): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createClientSearchIndex(contacts), [contacts]);
  const matchingContacts = useMemo(() => searchClients(searchIndex, query), [searchIndex, query]);
  const selectedCount = selectedIds.size;
  const areAllSelected = matchingContacts.every(({ id }) => selectedIds.has(id));

  function setSelected(changedContacts: DeviceContact[], isSelected: boolean): void {
    const newIds = new Set(selectedIds);
    for (const { id } of changedContacts) {
      if (isSelected) newIds.add(id);
      else newIds.delete(id);
    }
    onChange(newIds);
  }

  return (
    <Column isFlexible>
      <Column gap="sm" style={styles.searchBar}>
        {children}
        <SearchField label={t`Search contacts`} value={query} onChange={setQuery} />
      </Column>
      <Row canWrap style={styles.selectionBar}>
        <Text variant="detail" color="textMuted" aria-live="polite">{t`${selectedCount} selected`}</Text>
        <Button
          variant="plain"
          label={areAllSelected ? t`Select none` : t`Select all`}
          disabled={matchingContacts.length === 0}
          onPress={() => setSelected(matchingContacts, !areAllSelected)}
        />
      </Row>
      <Separator />
      <FlashList
        // The key starts each search at the top of its results.
        key={query}
        data={matchingContacts}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SelectableRow
            role="checkbox"
            title={item.name}
            subtitle={item.phone ?? item.email ?? undefined}
            isSelected={selectedIds.has(item.id)}
            onPress={() => setSelected([item], !selectedIds.has(item.id))}
          />
        )}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={<EmptyState icon={SearchX} tone="neutral" title={t`No contacts found`} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  selectionBar: { justifyContent: 'space-between', paddingLeft: SCREEN_MARGIN },
});
