import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { FormScreen } from '@/components/form/FormScreen';
import { useValidatedForm } from '@/components/form/useValidatedForm';
import type { Animal } from '@/domain/animal';
import { DuplicateAnimalError } from '@/domain/errors';
import {
  createAnimalFormSchema,
  EMPTY_ANIMAL_FORM,
  getAnimalFormValues,
  getNextAnimalFormValues,
} from '@/domain/forms/animalForm';
import { type AnimalFormData, useAnimalFormQuery, useSaveAnimalMutation } from '@/hooks/animals';
import { useSettings } from '@/hooks/settings';
import type { StackScreenProps } from '@/navigation/types';
import { useToday } from '@/services/NowContext';

import { AnimalFields } from './AnimalFields';
import { AnimalRemoval } from './AnimalRemoval';

type Props = StackScreenProps<'AnimalForm'>;

function AnimalForm({
  navigation,
  route,
  title,
  data,
}: Props & { title: string; data: AnimalFormData }): ReactNode {
  const original = data.record?.animal ?? null;
  const { weightUnit } = useSettings();
  const today = useToday();
  const { showSnackbar } = useFeedback();
  const saveAnimal = useSaveAnimalMutation();
  const [duplicate, setDuplicate] = useState<DuplicateAnimalError | null>(null);
  const form = useValidatedForm(
    {
      ...(original ? getAnimalFormValues(original, weightUnit, today) : EMPTY_ANIMAL_FORM),
      ...route.params.initialValues,
    },
    (now) => createAnimalFormSchema(original, weightUnit, now),
  );

  function submitAnimal(onSaved: (animal: Animal) => void): Promise<void> {
    return form.submitForm((input) =>
      saveAnimal(input, original).then(
        (animal) => {
          onSaved(animal);
          showSnackbar(`${animal.tag} saved in ${animal.penGroup}`);
        },
        (error: unknown) => {
          if (!(error instanceof DuplicateAnimalError)) throw error;
          setDuplicate(error);
          form.setFieldError(error.field, error.message);
        },
      ),
    );
  }

  return (
    <FormScreen
      form={form}
      title={title}
      footer={[
        !original && (
          <Button
            key="next"
            label="Save, add next"
            variant="secondary"
            onPress={() =>
              submitAnimal((animal) => form.resetForm(getNextAnimalFormValues(animal)))
            }
          />
        ),
        <Button key="save" label="Save" onPress={() => submitAnimal(() => form.leaveForm())} />,
      ]}
    >
      <AnimalFields form={form} data={data} duplicate={duplicate} />
      {data.record && (
        <AnimalRemoval
          record={data.record}
          onCulled={() => navigation.goBack()}
          onDeleted={() => form.leaveForm(() => navigation.popTo('Tabs'))}
        />
      )}
    </FormScreen>
  );
}

export function AnimalFormScreen(props: Props): ReactNode {
  const { animalId } = props.route.params;
  const query = useAnimalFormQuery(animalId);
  const title = animalId ? 'Edit animal' : 'New animal';
  return (
    <ScreenLoader title={title} query={query}>
      {(data) => <AnimalForm {...props} title={title} data={data} />}
    </ScreenLoader>
  );
}
