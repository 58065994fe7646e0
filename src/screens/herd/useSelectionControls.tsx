import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Link } from '@/components/Link';
import { OverflowMenu } from '@/components/OverflowMenu';
import type { ScreenProps } from '@/components/Screen';
import type { Herd } from '@/domain/herd/herd';
import { formatInteger } from '@/domain/text';
import type { Navigation } from '@/navigation/types';

import { PenSheet } from './PenSheet';
import type { HerdSearch } from './useHerdSearch';
import type { Selection } from './useSelection';
import { useAnimalCommands } from '../animal/useAnimalCommands';

/** The Herd screen's header and footer while selecting, and null otherwise. */
export function useSelectionControls(
  selection: Selection,
  herd: Herd,
  { result }: HerdSearch,
): Omit<ScreenProps, 'children'> | null {
  const navigation = useNavigation<Navigation>();
  const { moveAnimals, setQuarantine, cullAnimals } = useAnimalCommands();
  const [isChoosingPen, setIsChoosingPen] = useState(false);
  if (!selection.isActive) return null;

  const { ids, stopSelecting } = selection;
  const animals = herd.entries.filter(({ id }) => ids.has(id));
  const shownEntries = result.tagMatches.concat(result.matches);
  const shownSelectedCount = shownEntries.filter(({ id }) => ids.has(id)).length;
  const hiddenCount = animals.length - shownSelectedCount;
  const isEmpty = animals.length === 0;
  const areAllSelected = shownSelectedCount > 0 && shownSelectedCount === shownEntries.length;

  function handleTreat(): void {
    stopSelecting();
    navigation.navigate('TreatmentForm', { animalIds: animals.map(({ id }) => id) });
  }

  return {
    title: `${formatInteger(animals.length)} selected`,
    subtitle: hiddenCount > 0 ? `${formatInteger(hiddenCount)} not in this list` : undefined,
    leading: { icon: 'close', label: 'Stop selecting', onPress: stopSelecting },
    actions: (
      <>
        <Link
          label={areAllSelected ? 'Deselect' : 'Select all'}
          onPress={() => selection.toggleEntries(shownEntries)}
        />
        <OverflowMenu
          isDisabled={isEmpty}
          actions={[
            {
              icon: 'shield-off-outline',
              label: 'Lift quarantine',
              onPress: () => setQuarantine(animals, false).then(stopSelecting),
            },
            {
              icon: 'truck-outline',
              label: 'Cull',
              onPress: () => cullAnimals(animals).then((isCulled) => isCulled && stopSelecting()),
            },
          ]}
        />
        {isChoosingPen && (
          <PenSheet
            title="Move to pen"
            onSelect={(pen) => moveAnimals(animals, pen).then(stopSelecting)}
            onDismiss={() => setIsChoosingPen(false)}
          />
        )}
      </>
    ),
    footer: [
      <Button
        key="move"
        label="Move"
        variant="secondary"
        isDisabled={isEmpty}
        onPress={() => setIsChoosingPen(true)}
      />,
      <Button
        key="quarantine"
        label="Quarantine"
        variant="secondary"
        isDisabled={isEmpty}
        onPress={() => setQuarantine(animals, true).then(stopSelecting)}
      />,
      <Button key="treat" label="Treat" isDisabled={isEmpty} onPress={handleTreat} />,
    ],
  };
}
