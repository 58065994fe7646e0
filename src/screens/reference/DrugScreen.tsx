import type { ReactNode } from 'react';

import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailLine } from '@/components/DetailLine';
import { ScrollScreen } from '@/components/Screen';
import { MissingRecordScreen } from '@/components/ScreenLoader';
import { Section } from '@/components/Section';
import {
  formatDrugName,
  formatMeatPeriod,
  formatMilkPeriod,
  formatRegimenName,
  getLabelPeriods,
} from '@/domain/dosing/label';
import { findDrug } from '@/domain/reference';
import { capitalizeText } from '@/domain/text';
import { useReference } from '@/hooks/reference';
import type { StackScreenProps } from '@/navigation/types';

import { LabelCard } from './LabelCard';

export function DrugScreen({ navigation, route: { params } }: StackScreenProps<'Drug'>): ReactNode {
  const drug = findDrug(useReference(), params.drugId);
  if (!drug) return <MissingRecordScreen title="Drug" />;

  const periods = getLabelPeriods(drug);
  return (
    <ScrollScreen
      title={formatDrugName(drug)}
      subtitle={formatRegimenName(drug)}
      footer={
        <Button
          label="Calculate a dose"
          icon="needle"
          onPress={() => navigation.navigate('Calculator', params)}
        />
      }
    >
      <LabelCard drug={drug} startsExpanded />
      <Section title="US label withdrawal">
        <Card tone="neutral">
          <DetailLine label="Milk" value={formatMilkPeriod(periods)} />
          <DetailLine label="Meat" value={formatMeatPeriod(periods)} />
        </Card>
      </Section>
      <Section title="Labeled for">
        <BulletList items={drug.indications.map(capitalizeText)} />
      </Section>
    </ScrollScreen>
  );
}
