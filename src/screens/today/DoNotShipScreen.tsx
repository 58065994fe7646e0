import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { HoldLine } from '@/components/HoldLine';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { ListScreen } from '@/components/ListScreen';
import { Segments } from '@/components/Segments';
import { StatusPill } from '@/components/StatusPill';
import { isCulled } from '@/domain/animal';
import {
  type AnimalWithdrawal,
  filterByProduct,
  getHeldAnimals,
  getMilkNoticeAnimals,
  groupByPen,
} from '@/domain/herdWithdrawals';
import { capitalizeText, formatCount, joinDetails } from '@/domain/text';
import { isHoldRestricting, PRODUCTS } from '@/domain/withdrawal';
import { describeHold } from '@/domain/withdrawalText';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';
import type { StackScreenProps } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

import { AnimalRow } from './AnimalRow';

const VIEWS = ['all', ...PRODUCTS] as const;

function HeldAnimalRow({ animal, withdrawal }: AnimalWithdrawal): ReactNode {
  const format = useTimeFormat();
  return (
    <AnimalRow
      animal={animal}
      titleDetail={
        isCulled(animal) && <StatusPill status="culled" disposition={animal.disposition} />
      }
    >
      <Column gap="xs">
        {PRODUCTS.filter((product) => isHoldRestricting(withdrawal[product])).map((product) => (
          <HoldLine
            key={product}
            product={product}
            text={describeHold(product, withdrawal[product], format)}
            isRestricting
          />
        ))}
      </Column>
    </AnimalRow>
  );
}

export function DoNotShipScreen({ navigation }: StackScreenProps<'DoNotShip'>): ReactNode {
  const withdrawals = useHerdWithdrawals();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const heldAnimals = getHeldAnimals(withdrawals);
  const noticeAnimals = getMilkNoticeAnimals(withdrawals);
  const entries = [...heldAnimals, ...noticeAnimals];

  return (
    <ListScreen
      title="Do not ship"
      subtitle={joinDetails([
        formatCount(heldAnimals.length, 'animal'),
        noticeAnimals.length > 0 && `${noticeAnimals.length} with no milk time`,
      ])}
      actions={
        <IconButton
          icon="printer-outline"
          label="Print this list"
          onPress={() => navigation.navigate('PrintDoNotShip')}
        />
      }
      listHeader={
        <Segments
          label="Product"
          options={VIEWS}
          getLabel={capitalizeText}
          value={view}
          onChange={setView}
        />
      }
      sections={groupByPen(view === 'all' ? entries : filterByProduct(entries, view)).map(
        (group) => ({ title: group.pen, data: group.entries }),
      )}
      getKey={({ animal }) => animal.id}
      renderItem={(entry) => <HeldAnimalRow {...entry} />}
      emptyState={
        <EmptyState
          icon="check"
          title="No animal is held"
          message="An animal appears here from its first recorded dose until its withdrawal ends."
        />
      }
    />
  );
}
