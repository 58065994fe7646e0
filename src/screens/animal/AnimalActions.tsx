import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipScroller } from '@/components/Chip';
import { RoundActions } from '@/components/RoundActions';
import { isCulled } from '@/domain/animal';
import type { AnimalRecord } from '@/domain/animalRecord';
import { isCaseOpen } from '@/domain/case';
import { removeDuplicates } from '@/domain/collections';
import type { Navigation } from '@/navigation/types';

import { useAnimalCommands } from './useAnimalCommands';
import { PenSheet } from '../herd/PenSheet';

export function AnimalActions({
  record: { animal, cases, treatments },
}: {
  record: AnimalRecord;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { moveAnimals, setQuarantine, returnToHerd } = useAnimalCommands();
  const [isChoosingPen, setIsChoosingPen] = useState(false);
  const animalIds = [animal.id];
  const openCaseIds = cases.filter(isCaseOpen).map(({ id }) => id);
  const repeatableDoses = removeDuplicates(
    treatments.filter(({ caseId }) => caseId !== null && openCaseIds.includes(caseId)),
    ({ drugName }) => drugName,
  );

  return (
    <>
      {isCulled(animal) && (
        <Button
          label="Return to the herd"
          icon="undo"
          variant="secondary"
          onPress={() => returnToHerd([animal])}
        />
      )}
      <RoundActions
        actions={[
          {
            icon: 'needle',
            label: 'Treat',
            onPress: () => navigation.navigate('TreatmentForm', { animalIds }),
          },
          {
            icon: 'stethoscope',
            label: 'New case',
            onPress: () => navigation.navigate('CaseForm', { animalId: animal.id }),
          },
          { icon: 'swap-horizontal', label: 'Move', onPress: () => setIsChoosingPen(true) },
          {
            icon: 'shield-alert-outline',
            label: 'Quarantine',
            isChecked: animal.isQuarantined,
            onPress: () => setQuarantine([animal], !animal.isQuarantined),
          },
        ]}
      />
      {repeatableDoses.length > 0 && (
        <ChipScroller>
          {repeatableDoses.map(({ id, drugName }) => (
            <Chip
              key={id}
              icon="repeat"
              label={`Repeat ${drugName}`}
              onPress={() =>
                navigation.navigate('TreatmentForm', { animalIds, repeatedTreatmentId: id })
              }
            />
          ))}
        </ChipScroller>
      )}
      {isChoosingPen && (
        <PenSheet
          title="Move to pen"
          onSelect={(pen) => moveAnimals([animal], pen)}
          onDismiss={() => setIsChoosingPen(false)}
        />
      )}
    </>
  );
}
