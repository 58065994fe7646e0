import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ReadFailure } from '@/components/ScreenLoader';
import { SheetBody, SheetFrame } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { createHerd, type HerdEntry } from '@/domain/herd/herd';
import { findSoleTagMatch } from '@/domain/herd/search';
import { createMixedSection, type HerdSection } from '@/domain/herd/sections';
import { type HerdData, useHerdQuery } from '@/hooks/herd';
import { SPACING } from '@/theme/metrics';

import { HerdList } from './HerdList';
import { HerdSearchField } from './HerdSearchField';
import { useHerdSearch } from './useHerdSearch';

function moveRecentFirst(
  sections: HerdSection<HerdEntry>[],
  { herd, recentAnimalIds }: HerdData,
): HerdSection<HerdEntry>[] {
  const recentEntries = herd.entries
    .filter(({ id }) => recentAnimalIds.includes(id))
    .sort((left, right) => recentAnimalIds.indexOf(left.id) - recentAnimalIds.indexOf(right.id));
  const otherSections = sections.map((section) => ({
    ...section,
    entries: section.entries.filter((entry) => !recentEntries.includes(entry)),
  }));
  return [createMixedSection('Recent', recentEntries), ...otherSections].filter(
    ({ entries }) => entries.length > 0,
  );
}

function filterByOpenCase(data: HerdData): HerdData {
  return {
    ...data,
    herd: createHerd(data.herd.entries.filter(({ id }) => data.openCaseCounts.has(id))),
  };
}

function AnimalPicker({
  data,
  onSelect,
}: {
  data: HerdData;
  onSelect: (entry: HerdEntry) => void;
}): ReactNode {
  const [queryText, setQueryText] = useState('');
  const { sections, result, isSearching } = useHerdSearch(data, queryText, 'all');

  function handleSubmit(text: string): void {
    const entry = findSoleTagMatch(data.herd, text);
    if (entry) onSelect(entry);
  }

  return (
    <>
      <View style={styles.search}>
        <HerdSearchField value={queryText} onChangeText={setQueryText} onSubmit={handleSubmit} />
      </View>
      <HerdList
        key={queryText}
        sections={isSearching ? sections : moveRecentFirst(sections, data)}
        query={result.query}
        openCaseCounts={data.openCaseCounts}
        onPressEntry={onSelect}
        emptyState={
          <EmptyState
            icon="magnify"
            title="No match"
            message="Check the tag, or add the animal from the Herd tab."
          />
        }
      />
    </>
  );
}

interface Props {
  title: string;
  listsOnlyOpenCases?: boolean;
  onSelect: (entry: HerdEntry) => void;
  onDismiss: () => void;
}

/** The herd's search and rows in a sheet, recent animals first. Closes on selection. */
export function AnimalPickerSheet({
  title,
  listsOnlyOpenCases,
  onSelect,
  onDismiss,
}: Props): ReactNode {
  const { data, isError, refetch } = useHerdQuery();

  function handleSelect(entry: HerdEntry): void {
    onDismiss();
    onSelect(entry);
  }

  return (
    <SheetFrame title={title} onDismiss={onDismiss} isTall>
      {data && !isError ? (
        <AnimalPicker
          data={listsOnlyOpenCases ? filterByOpenCase(data) : data}
          onSelect={handleSelect}
        />
      ) : (
        <SheetBody>{isError ? <ReadFailure onRetry={() => refetch()} /> : <Skeleton />}</SheetBody>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
