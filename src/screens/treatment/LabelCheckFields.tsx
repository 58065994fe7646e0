import type { ReactNode } from 'react';

import { BulletList } from '@/components/BulletList';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SegmentsField } from '@/components/form/ChoiceFields';
import { ANIMAL_CLASSES } from '@/domain/dosing/animalClasses';

import type { DosingForm } from './useDosingForm';

const GROUP_HINT =
  'One answer covers every animal whose record can’t tell. If they differ, treat them as separate groups.';

/** The label's questions about the animal, and how the use departs from the label. */
export function LabelCheckFields({
  dosing: { form, assessment, context },
}: {
  dosing: DosingForm;
}): ReactNode {
  const { values, questions, deviations, doses } = assessment;
  const { onChange, error } = form.bindField('classAnswers');
  const hasLaterDoses = doses.some(({ extendedDoseIds }) => extendedDoseIds.length > 0);
  const isProhibited = doses.some(({ labelCheck }) => labelCheck.isProhibited);

  return (
    <>
      {questions.map((animalClass) => {
        const answer = values.classAnswers[animalClass] ?? null;
        return (
          <SegmentsField
            key={animalClass}
            label={ANIMAL_CLASSES[animalClass].question}
            hint={context.patients.length > 1 ? GROUP_HINT : undefined}
            options={[true, false]}
            getLabel={(isOfClass) => (isOfClass ? 'Yes' : 'No')}
            value={answer}
            error={answer === null ? error : undefined}
            onChange={(isOfClass) => onChange({ ...values.classAnswers, [animalClass]: isOfClass })}
          />
        );
      })}
      {deviations.length > 0 && (
        <Notice
          tone={isProhibited ? 'error' : 'warning'}
          title={isProhibited ? 'Extralabel use, prohibited in the US' : 'Extralabel use'}
        >
          <BulletList items={deviations} variant="meta" />
          <Text variant="meta" weight="medium">
            The label’s times don’t apply. Enter your own.
            {hasLaterDoses && ' They also lengthen those of the later doses.'}
          </Text>
        </Notice>
      )}
    </>
  );
}
