import { type ReactNode, useState } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { Column } from '@/components/Layout';
import { OptionSheet } from '@/components/OptionSheet';
import { ButtonField } from '@/components/form/ButtonField';
import { type DrugChoice, getChosenDrugFields, listDrugChoices } from '@/domain/dosing/drugChoice';
import { formatRegimenName } from '@/domain/dosing/label';
import { capitalizeText } from '@/domain/text';
import { useServices } from '@/services/ServicesContext';

import type { DosingForm } from './useDosingForm';

const RECENT_CHIP_COUNT = 6;

export function DrugField({
  dosing: { form, context, assessment, latestDrugUses },
}: {
  dosing: DosingForm;
}): ReactNode {
  const { haptics } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: drugName, error } = form.bindField('drugName');
  const choices = isSheetOpen ? listDrugChoices(context.drugs, latestDrugUses) : [];

  function chooseDrug(choice: DrugChoice): void {
    haptics.playFeedback('selection');
    form.setValues(getChosenDrugFields(choice, form.values, context, latestDrugUses));
  }

  return (
    <Column gap="xs">
      <ButtonField
        label="Drug"
        text={capitalizeText(drugName)}
        placeholder="Search or type"
        icon="magnify"
        hint={assessment.drug && formatRegimenName(assessment.drug)}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {drugName === '' && latestDrugUses.length > 0 && (
        <ChipScroller>
          {latestDrugUses.slice(0, RECENT_CHIP_COUNT).map((use) => (
            <Chip
              key={use.id}
              icon="history"
              label={capitalizeText(use.drugName)}
              onPress={() => chooseDrug(use)}
            />
          ))}
        </ChipScroller>
      )}
      {isSheetOpen && (
        <OptionSheet
          title="Drug"
          searchLabel="Generic or brand name"
          options={choices}
          onSelect={({ key, label }) =>
            chooseDrug(
              choices.find((choice) => choice.key === key) ?? { drugId: null, drugName: label },
            )
          }
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
