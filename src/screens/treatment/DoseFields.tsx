import { DOSE_UNITS, type DoseUnit, type Route, ROUTES } from '@penside/contract';
import { type ReactNode, useState } from 'react';

import { Column, Row } from '@/components/Layout';
import { Link } from '@/components/Link';
import { MetaText } from '@/components/Text';
import { ChipsField, MultiChipsField } from '@/components/form/ChoiceFields';
import { FieldRow } from '@/components/form/LabeledField';
import { NumberField } from '@/components/form/TextField';
import { WeightDate, WeightField } from '@/components/form/WeightField';
import { DOSE_UNIT_TEXT } from '@/domain/dose';
import { needsWeight } from '@/domain/dosing/treatmentSchema';
import { capitalizeText } from '@/domain/text';
import { QUARTER_LABELS, QUARTERS } from '@/domain/treatment';
import { formatWeight } from '@/domain/units';
import { useServices } from '@/services/ServicesContext';

import type { DosingForm } from './useDosingForm';

export function DoseFields({ dosing }: { dosing: DosingForm }): ReactNode {
  const { form, context, assessment, bindPrefilledField } = dosing;
  const { values, drug, prefilledWeight } = assessment;
  const { weightUnit } = context.settings;
  const { haptics } = useServices();
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const unitText = DOSE_UNIT_TEXT[values.doseUnit];
  const isTube = values.doseUnit === 'tube/quarter';
  const isWeightPrefilled = prefilledWeight && form.values.weight === null && !context.original;
  const isGroup = context.patients.length > 1;
  const lastDoseWeightKg = isGroup ? null : assessment.doses[0]?.continuedDose?.weightKg;

  function changeUnit(doseUnit: DoseUnit): void {
    setIsChoosingUnit(false);
    if (doseUnit === values.doseUnit) return;
    // A figure that was typed for one unit is wrong in another.
    const keepsConcentration = DOSE_UNIT_TEXT[doseUnit].concentration === unitText.concentration;
    form.setValues({
      doseUnit,
      dose: '',
      quarters: [],
      concentration: keepsConcentration ? values.concentration : '',
    });
    if (doseUnit === 'tube/quarter') form.setValues({ dose: '1', route: 'intramammary' });
  }

  function changeRoute(route: Route): void {
    haptics.playFeedback('selection');
    form.setValues({
      route,
      isDryCow: values.isDryCow && (drug !== null || route === 'intramammary'),
    });
  }

  const weightField = needsWeight(values, context) && (
    <WeightField
      label={
        isGroup ? `Estimate for animals with no weight, ${weightUnit}` : `Weight, ${weightUnit}`
      }
      weightUnit={weightUnit}
      {...bindPrefilledField('weight')}
    />
  );
  // A group's label is long, and 300000 IU/mL does not fit in a third of the width.
  const hasOwnWeightRow = isGroup || values.doseUnit === 'IU/kg';

  return (
    <>
      {hasOwnWeightRow && weightField}
      <Column>
        <FieldRow minFieldWidth={120}>
          {!hasOwnWeightRow && weightField}
          <NumberField
            label={isTube ? unitText.label : `Dose, ${unitText.dose}`}
            {...bindPrefilledField('dose')}
          />
          {unitText.concentration && (
            <NumberField
              label={`Conc., ${unitText.concentration}`}
              hint={drug?.concentrationOptions.join(' or ') || undefined}
              {...form.bindField('concentration')}
            />
          )}
        </FieldRow>
        <Row justify="space-between">
          <Column fill>
            {weightField && isWeightPrefilled && <WeightDate weight={prefilledWeight} />}
            {weightField &&
              lastDoseWeightKg &&
              lastDoseWeightKg !== assessment.doses[0]?.weightKg && (
                <MetaText color="warning">
                  The last dose used {formatWeight(lastDoseWeightKg, weightUnit)}
                </MetaText>
              )}
          </Column>
          <Link label="Change dose unit" onPress={() => setIsChoosingUnit(!isChoosingUnit)} />
        </Row>
      </Column>
      {isChoosingUnit && (
        <ChipsField
          label="Dose unit"
          options={DOSE_UNITS}
          getLabel={(unit) => DOSE_UNIT_TEXT[unit].label}
          value={values.doseUnit}
          onChange={changeUnit}
        />
      )}
      {isTube && (
        <MultiChipsField
          label="Quarters treated"
          options={QUARTERS}
          getLabel={(quarter) => QUARTER_LABELS[quarter]}
          {...form.bindField('quarters')}
        />
      )}
      <ChipsField
        label="Route"
        options={ROUTES}
        getLabel={capitalizeText}
        value={values.route}
        onChange={changeRoute}
      />
    </>
  );
}
