import { BottomTabBarHeightContext, useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Chip, ChipScroller } from '@/components/Chip';
import { FloatingButton } from '@/components/FloatingButton';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useHardwareBack } from '@/components/useHardwareBack';
import { toggleItem } from '@/domain/collections';
import { HERD_FILTER_LABELS, type HerdFilter } from '@/domain/herd/filters';
import type { HerdEntry } from '@/domain/herd/herd';
import { findSoleTagMatch } from '@/domain/herd/search';
import { formatInteger } from '@/domain/text';
import type { HerdData } from '@/hooks/herd';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import type { TabScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme/metrics';

import { HerdList } from './HerdList';
import { HerdSearchField } from './HerdSearchField';
import { NoResults } from './NoResults';
import { useBrowsingControls } from './useBrowsingControls';
import { useHerdSearch } from './useHerdSearch';
import { useSelection } from './useSelection';
import { useSelectionControls } from './useSelectionControls';

export function HerdBrowser({
  data,
  navigation,
  route,
}: TabScreenProps<'Herd'> & { data: HerdData }): ReactNode {
  const { collapsedSectionKeys } = useSettings();
  const saveSettings = useSaveSettingsMutation();
  const tabBarHeight = useBottomTabBarHeight();
  const searchRef = useRef<TextInput>(null);
  const [queryText, setQueryText] = useState('');
  const [filter, setFilter] = useState<HerdFilter>('all');
  const selection = useSelection();
  const search = useHerdSearch(data, queryText, filter);
  // A collapsed pen must not hide an animal that was searched or filtered for.
  const isCollapsible = !search.isSearching && filter === 'all';
  const browsingControls = useBrowsingControls(selection, data.herd, search, isCollapsible);
  const selectionControls = useSelectionControls(selection, data.herd, search);

  useHardwareBack(selection.stopSelecting, useIsFocused() && selection.isActive);
  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: selection.isActive ? 'none' : 'flex' } });
  }, [navigation, selection.isActive]);
  useEffect(() => {
    if (route.params?.focusesSearch) searchRef.current?.focus();
  }, [route.params]);

  function openAnimal({ id }: HerdEntry): void {
    navigation.navigate('AnimalDetail', { animalId: id });
  }

  /** The field is cleared for a stick reader's next number. */
  function handleSubmit(text: string): void {
    const entry = findSoleTagMatch(data.herd, text);
    if (!entry) return;
    setQueryText('');
    if (!selection.isActive) openAnimal(entry);
    else if (!selection.ids.has(entry.id)) selection.toggleEntries([entry]);
  }

  function toggleSection(key: string): Promise<void> {
    return saveSettings((settings) => ({
      collapsedSectionKeys: toggleItem(settings.collapsedSectionKeys, key),
    }));
  }

  return (
    <BottomTabBarHeightContext value={selection.isActive ? 0 : tabBarHeight}>
      <Screen {...(selectionControls ?? browsingControls)} avoidsKeyboard>
        <Column gap="sm" style={styles.controls}>
          <HerdSearchField
            ref={searchRef}
            value={queryText}
            onChangeText={setQueryText}
            onSubmit={handleSubmit}
            submitBehavior={selection.isActive ? 'submit' : 'blurAndSubmit'}
          />
          <ChipScroller>
            {search.filterCounts.map((chip) => (
              <Chip
                key={chip.filter}
                role="radio"
                label={HERD_FILTER_LABELS[chip.filter]}
                count={formatInteger(chip.count)}
                isSelected={chip.filter === filter}
                onPress={() => setFilter(chip.filter)}
              />
            ))}
          </ChipScroller>
        </Column>
        <HerdList
          key={`${filter} ${queryText}`}
          sections={search.sections}
          query={search.result.query}
          openCaseCounts={data.openCaseCounts}
          collapsedKeys={isCollapsible ? collapsedSectionKeys : undefined}
          onToggleSection={isCollapsible ? toggleSection : undefined}
          selection={selection}
          onPressEntry={openAnimal}
          emptyState={
            <NoResults
              queryText={queryText}
              filter={filter}
              search={search}
              onClearFilter={() => setFilter('all')}
            />
          }
        />
        {!selection.isActive && !search.isSearching && (
          <FloatingButton
            label="Add animal"
            onPress={() => navigation.navigate('AnimalForm', {})}
          />
        )}
      </Screen>
    </BottomTabBarHeightContext>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
});
