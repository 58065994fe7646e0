import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { groupBy } from '@/domain/collections';
import { sortNaturally } from '@/domain/text';
import { useReference } from '@/hooks/reference';

import { DrugRow } from './ReferenceRows';

export function DrugListScreen(): ReactNode {
  const drugsByClass = groupBy(useReference().drugs, ({ drugClass }) => drugClass);
  return (
    <ListScreen
      title="Drugs"
      subtitle="US label regimens"
      sections={sortNaturally(drugsByClass, ([title]) => title).map(([title, data]) => ({
        title,
        data,
      }))}
      getKey={({ id }) => id}
      renderItem={(drug) => <DrugRow drug={drug} />}
      emptyState={
        <EmptyState
          icon="needle"
          title="No regimens"
          message="They have been retired. You can still type any drug in the calculator."
        />
      }
    />
  );
}
