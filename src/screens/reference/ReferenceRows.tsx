import type { Drug, Monograph } from '@penside/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { formatDrugName, formatRegimenName } from '@/domain/dosing/label';
import type { Navigation } from '@/navigation/types';

import { useUnreadNotes } from './useUnreadNotes';

export function MonographRow({
  monograph: { id, title, signs },
}: {
  monograph: Monograph;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const hasUnreadNote = useUnreadNotes().some(({ monographId }) => monographId === id);
  return (
    <NavigationRow
      title={title}
      subtitle={signs[0]}
      trailing={hasUnreadNote && <Pill tone="solid" label="New note" />}
      onPress={() => navigation.navigate('Monograph', { monographId: id })}
    />
  );
}

export function DrugRow({ drug }: { drug: Drug }): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <NavigationRow
      title={formatDrugName(drug)}
      subtitle={formatRegimenName(drug)}
      onPress={() => navigation.navigate('Drug', { drugId: drug.id })}
    />
  );
}
