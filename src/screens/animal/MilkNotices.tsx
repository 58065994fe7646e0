import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Link } from '@/components/Link';
import { Notice } from '@/components/Notice';
import type { Withdrawal } from '@/domain/withdrawal';
import { formatMilkNotice } from '@/domain/withdrawalText';
import type { Navigation } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

export function MilkNotices({
  animalId,
  withdrawal,
}: {
  animalId: string;
  withdrawal: Withdrawal;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const format = useTimeFormat();
  return withdrawal.milkNotices.map((treatment) => (
    <Notice key={treatment.id} tone="warning" title={formatMilkNotice(treatment, format)}>
      <Link
        label="Enter a milk time"
        onPress={() =>
          navigation.navigate('TreatmentForm', {
            animalIds: [animalId],
            editedTreatmentId: treatment.id,
          })
        }
      />
    </Notice>
  ));
}
