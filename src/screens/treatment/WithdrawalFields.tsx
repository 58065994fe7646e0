import type { ReactNode } from 'react';

import { Column } from '@/components/Layout';
import { Link } from '@/components/Link';
import { SwitchRow } from '@/components/SwitchRow';
import { MetaText, Text } from '@/components/Text';
import { FieldRow } from '@/components/form/LabeledField';
import { NumberField } from '@/components/form/TextField';
import { formatPeriodInputs, type TreatmentDraft } from '@/domain/dosing/draft';
import { findReusablePeriods } from '@/domain/dosing/drugChoice';
import { formatMeatPeriod, formatMilkPeriod } from '@/domain/dosing/label';
import { getTypedPeriods } from '@/domain/dosing/periodPrefill';
import { previewHold } from '@/domain/dosing/preview';
import type { Product } from '@/domain/withdrawal';
import { NOT_MILKED_TEXT } from '@/domain/withdrawalText';
import { useTimeFormat } from '@/services/NowContext';

import type { DosingForm } from './useDosingForm';

function HoldPreview({
  product,
  dosing: { assessment, context },
}: {
  product: Product;
  dosing: DosingForm;
}): ReactNode {
  const text = previewHold(product, assessment, context, useTimeFormat());
  if (!text) return null;
  return (
    <Column accessible>
      <MetaText>{text.label}</MetaText>
      <Text variant="meta" weight="semibold" color={text.countdown ? 'error' : 'textPrimary'}>
        {text.value}
      </Text>
      {text.longerHold && <MetaText color="error">{text.longerHold}</MetaText>}
    </Column>
  );
}

export function WithdrawalFields({ dosing }: { dosing: DosingForm }): ReactNode {
  const { form, context, assessment, latestDrugUses, bindPrefilledField } = dosing;
  const { drug, values, deviations } = assessment;
  const reusablePeriods = findReusablePeriods(assessment, context, latestDrugUses);

  function setPeriods(changes: Partial<TreatmentDraft>): void {
    form.setValues({
      ...getTypedPeriods(form.values, deviations),
      ...changes,
      knownDeviations: deviations,
    });
  }

  return (
    <>
      {!drug && values.route === 'intramammary' && (
        <SwitchRow
          label="Dry-cow tube"
          description="Holds the milk until a calving is recorded"
          {...form.bindField('isDryCow')}
        />
      )}
      {drug && context.settings.labelRegion !== 'US' && (
        <MetaText>
          Type the withdrawal times from your own bottle. US label times are not filled in.
        </MetaText>
      )}
      <FieldRow>
        <NumberField
          label={values.isDryCow ? 'Milk, after calving' : 'Milk withdrawal'}
          unit="hours"
          keyboardType="number-pad"
          hint={<HoldPreview product="milk" dosing={dosing} />}
          {...bindPrefilledField('milkHours')}
          onChange={(milkHours) => setPeriods({ milkHours, isNotMilked: false })}
        />
        <NumberField
          label="Meat withdrawal"
          unit="days"
          keyboardType="number-pad"
          hint={<HoldPreview product="meat" dosing={dosing} />}
          {...bindPrefilledField('meatDays')}
          onChange={(meatDays) => setPeriods({ meatDays })}
        />
      </FieldRow>
      {values.isDryCow && (
        <NumberField
          label="Minimum dry period"
          unit="days"
          keyboardType="number-pad"
          {...bindPrefilledField('minDryDays')}
          onChange={(minDryDays) => setPeriods({ minDryDays })}
        />
      )}
      {reusablePeriods && (
        <Link
          label={`Use my last times (milk: ${formatMilkPeriod(reusablePeriods)}; meat: ${formatMeatPeriod(reusablePeriods)})`}
          onPress={() => setPeriods(formatPeriodInputs(reusablePeriods))}
        />
      )}
      {values.offersNotMilked && (
        <SwitchRow
          label={NOT_MILKED_TEXT}
          description="No milk time is known. Type one, or switch this on."
          value={values.isNotMilked}
          onChange={(isNotMilked) => form.setValues({ isNotMilked })}
        />
      )}
    </>
  );
}
