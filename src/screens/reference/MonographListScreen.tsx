import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { capitalizeText } from '@/domain/text';
import { useReference } from '@/hooks/reference';
import type { StackScreenProps } from '@/navigation/types';

import { MonographRow } from './ReferenceRows';

export function MonographListScreen({
  route: { params },
}: StackScreenProps<'MonographList'>): ReactNode {
  const monographs = useReference().monographs.filter(
    ({ bodySystem }) => bodySystem === params.bodySystem,
  );
  return (
    <ListScreen
      title={capitalizeText(params.bodySystem)}
      sections={[{ title: 'Monographs', data: monographs }]}
      getKey={({ id }) => id}
      renderItem={(monograph) => <MonographRow monograph={monograph} />}
      emptyState={
        <EmptyState
          icon="book-open-page-variant-outline"
          title="No monographs"
          message="Those of this body system have been retired."
        />
      }
    />
  );
}
