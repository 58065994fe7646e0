import { useFeedback } from '@/components/feedback/FeedbackContext';
import type { Animal, AnimalChange } from '@/domain/animal';
import { formatCount } from '@/domain/text';
import { useChangeAnimalsMutation } from '@/hooks/animals';

import { useCullConfirmation } from './useCullConfirmation';

type Animals = readonly Pick<Animal, 'id' | 'tag' | 'disposition'>[];

interface AnimalCommands {
  moveAnimals: (animals: Animals, pen: string) => Promise<void>;
  setQuarantine: (animals: Animals, isQuarantined: boolean) => Promise<void>;
  /** Resolves to false when the user cancels. */
  cullAnimals: (animals: Animals) => Promise<boolean>;
  returnToHerd: (animals: Animals) => Promise<void>;
}

function formatSubject(animals: Animals): string {
  return (animals.length === 1 && animals[0]?.tag) || formatCount(animals.length, 'animal');
}

function getIds(animals: Animals): string[] {
  return animals.map(({ id }) => id);
}

/** Changes to one animal or many, each in one transaction and with Undo. */
export function useAnimalCommands(): AnimalCommands {
  const { showSnackbar } = useFeedback();
  const changeAnimals = useChangeAnimalsMutation();
  const confirmCull = useCullConfirmation();

  async function applyChange(change: AnimalChange, message: string): Promise<void> {
    const inverseChanges = await changeAnimals([change]);
    showSnackbar(message, () => changeAnimals(inverseChanges));
  }

  return {
    moveAnimals: (animals, value) =>
      applyChange(
        { animalIds: getIds(animals), field: 'penGroup', value },
        `${formatSubject(animals)} moved to ${value}`,
      ),
    setQuarantine: (animals, value) =>
      applyChange(
        { animalIds: getIds(animals), field: 'isQuarantined', value },
        `${formatSubject(animals)} ${value ? 'in' : 'out of'} quarantine`,
      ),
    returnToHerd: (animals) =>
      applyChange(
        { animalIds: getIds(animals), field: 'disposition', value: 'inHerd' },
        `${formatSubject(animals)} back in the herd`,
      ),
    cullAnimals: async (animals) => {
      const livingAnimals = animals.filter(({ disposition }) => disposition !== 'died');
      const animalIds = getIds(livingAnimals);
      if (!(await confirmCull(animalIds, 'culled'))) return false;
      await applyChange(
        { animalIds, field: 'disposition', value: 'culled' },
        `${formatSubject(livingAnimals)} culled`,
      );
      return true;
    },
  };
}
