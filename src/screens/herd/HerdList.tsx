import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton';
import { useIsNarrow } from '@/components/useIsNarrow';
import type { HerdEntry } from '@/domain/herd/herd';
import type { HerdQuery } from '@/domain/herd/query';
import type { HerdSection } from '@/domain/herd/sections';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';

import { HerdListItem } from './HerdListItem';
import { HerdSectionHeader } from './HerdSectionHeader';
import type { Selection } from './useSelection';

interface Props {
  sections: readonly HerdSection<HerdEntry>[];
  query: HerdQuery;
  openCaseCounts: ReadonlyMap<string, number>;
  emptyState: ReactElement;
  onPressEntry: (entry: HerdEntry) => void;
  collapsedKeys?: readonly string[];
  onToggleSection?: (sectionKey: string) => Promise<void>;
  selection?: Selection;
}

/** Give it a key that follows the query: a new list starts at the top and renders one screen of rows. */
export function HerdList({
  sections,
  query,
  openCaseCounts,
  emptyState,
  onPressEntry,
  collapsedKeys,
  onToggleSection,
  selection,
}: Props): ReactNode {
  const withdrawals = useHerdWithdrawals();
  const isNarrow = useIsNarrow();
  const toggleEntries = selection?.toggleEntries;
  const toggleEntry = (entry: HerdEntry): void => toggleEntries?.([entry]);

  return (
    <SectionList
      sections={sections.map((section) => ({
        ...section,
        data: collapsedKeys?.includes(section.key) ? [] : section.entries,
      }))}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => (
        <HerdSectionHeader
          section={section}
          isExpanded={section.data.length > 0}
          onToggle={onToggleSection}
          selection={selection}
        />
      )}
      renderItem={({ item, section }) => (
        <HerdListItem
          entry={item}
          query={query}
          openCaseCount={openCaseCounts.get(item.id) ?? 0}
          withdrawal={withdrawals.get(item.id)?.withdrawal}
          showsPen={section.kind !== 'pen'}
          isNarrow={isNarrow}
          isSelected={selection?.isActive ? selection.ids.has(item.id) : undefined}
          onPress={selection?.isActive ? toggleEntry : onPressEntry}
          onLongPress={selection && toggleEntry}
        />
      )}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled
      // Clipping can crash Android when the data changes under sticky headers.
      removeClippedSubviews={false}
      initialNumToRender={11}
      maxToRenderPerBatch={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
