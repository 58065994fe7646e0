import type { Monograph } from '@penside/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckCircle } from '@/components/CheckCircle';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { MetaText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toggleItem } from '@/domain/collections';
import { formatDoseRange, formatDrugName, formatSchedule } from '@/domain/dosing/label';
import { findDrug, findMonograph } from '@/domain/reference';
import { useReference } from '@/hooks/reference';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import type { Navigation } from '@/navigation/types';

interface Props {
  monograph: Monograph;
}

export function Differentials({ monograph }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const reference = useReference();
  const differentials = monograph.differentials.map(({ name, monographId }) => ({
    name,
    target: findMonograph(reference, monographId),
  }));
  const unlinkedNames = differentials.filter(({ target }) => !target).map(({ name }) => name);
  return (
    <>
      <Row wrap>
        {differentials.map(
          ({ name, target }) =>
            target && (
              <Chip
                key={name}
                label={name}
                icon="book-open-page-variant-outline"
                onPress={() => navigation.push('Monograph', { monographId: target.id })}
              />
            ),
        )}
      </Row>
      {unlinkedNames.length > 0 && <BulletList items={unlinkedNames} />}
    </>
  );
}

export function TreatmentClasses({ monograph }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const reference = useReference();
  return monograph.treatmentClasses.map((treatment, index) => {
    const drug = findDrug(reference, treatment.drugId);
    return (
      <Card key={index}>
        <Column>
          <Text weight="semibold">{treatment.class}</Text>
          {drug && <MetaText>{`${formatDrugName(drug)} · ${formatSchedule(drug)}`}</MetaText>}
        </Column>
        {drug ? (
          <Row wrap justify="space-between">
            <Text variant="lead">{formatDoseRange(drug)}</Text>
            <Button
              label="Calculate"
              accessibilityLabel={`Calculate ${drug.genericName}`}
              icon="needle"
              isCompact
              onPress={() => navigation.navigate('Calculator', { drugId: drug.id })}
            />
          </Row>
        ) : (
          <Text>{treatment.doseRange ?? 'This regimen has been retired.'}</Text>
        )}
        {treatment.note && <MetaText>{treatment.note}</MetaText>}
      </Card>
    );
  });
}

export function PreventionChecklist({ monograph }: Props): ReactNode {
  const { checkedPreventionKeys } = useSettings();
  const saveSettings = useSaveSettingsMutation();

  function toggleKey(key: string): Promise<void> {
    return saveSettings((settings) => ({
      checkedPreventionKeys: toggleItem(settings.checkedPreventionKeys, key),
    }));
  }

  return monograph.prevention.map((text) => {
    const key = `${monograph.id}:${text}`;
    const isChecked = checkedPreventionKeys.includes(key);
    return (
      <Touchable
        key={key}
        role="checkbox"
        aria-label={text}
        aria-checked={isChecked}
        onPress={() => toggleKey(key)}
      >
        <Row gap="md">
          <CheckCircle isChecked={isChecked} />
          <Column fill>
            <Text>{text}</Text>
          </Column>
        </Row>
      </Touchable>
    );
  });
}
