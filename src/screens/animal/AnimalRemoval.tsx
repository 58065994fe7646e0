import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { FieldRow } from '@/components/form/LabeledField';
import { isCulled } from '@/domain/animal';
import { type AnimalRecord, formatDeletionScope } from '@/domain/animalRecord';
import { formatDeletedWithdrawal } from '@/domain/withdrawalText';
import { useDeleteAnimalMutation } from '@/hooks/animals';
import { useTimeFormat } from '@/services/NowContext';

import { useAnimalCommands } from './useAnimalCommands';

interface Props {
  record: AnimalRecord;
  onCulled: () => void;
  onDeleted: () => void;
}

export function AnimalRemoval({ record, onCulled, onDeleted }: Props): ReactNode {
  const { animal, treatments } = record;
  const { showDialog, showSnackbar } = useFeedback();
  const { cullAnimals } = useAnimalCommands();
  const deleteAnimal = useDeleteAnimalMutation();
  const format = useTimeFormat();

  async function handleCull(): Promise<void> {
    if (await cullAnimals([animal])) onCulled();
  }

  async function handleDelete(): Promise<void> {
    const choice = await showDialog({
      title: `Delete ${animal.tag}?`,
      message: formatDeletionScope(record),
      warnings: formatDeletedWithdrawal(animal, treatments, format),
      alternativeLabel: isCulled(animal) ? undefined : 'Cull instead',
      confirmLabel: 'Delete animal',
      isDestructive: true,
    });
    if (choice === 'alternative') await handleCull();
    if (choice !== 'confirm') return;
    await deleteAnimal(animal.id);
    onDeleted();
    showSnackbar(`${animal.tag} deleted`);
  }

  return (
    <Section title="Remove from the herd">
      <FieldRow>
        {!isCulled(animal) && (
          <Button label="Cull" icon="truck-outline" variant="secondary" onPress={handleCull} />
        )}
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="secondary"
          onPress={handleDelete}
        />
      </FieldRow>
    </Section>
  );
}
