import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MAX_TAG_LENGTH, parseEid } from '@/domain/animal';
import { HERD_FILTER_LABELS, type HerdFilter } from '@/domain/herd/filters';
import { collapseWhitespace, formatCount } from '@/domain/text';
import type { Navigation } from '@/navigation/types';

import type { HerdSearch } from './useHerdSearch';

interface Props {
  queryText: string;
  filter: HerdFilter;
  search: HerdSearch;
  onClearFilter: () => void;
}

export function NoResults({ queryText, filter, search, onClearFilter }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();

  if (search.hiddenCount > 0) {
    const filterName = `“${HERD_FILTER_LABELS[filter]}”`;
    const message = search.isSearching
      ? `The ${filterName} filter hides ${formatCount(search.hiddenCount, 'match', 'matches')}.`
      : `No animal is listed under ${filterName}.`;
    return (
      <EmptyState icon="filter-outline" title="None with this filter" message={message}>
        <Button label="Show all" variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    );
  }

  const eid = parseEid(queryText) ?? '';
  const tag = eid || collapseWhitespace(queryText).slice(0, MAX_TAG_LENGTH);
  return (
    <EmptyState
      icon="magnify"
      title="No match"
      message={`No tag, EID, name, breed or pen matches “${tag}”.`}
    >
      <Button
        label="Add as a new animal"
        icon="plus"
        onPress={() => navigation.navigate('AnimalForm', { initialValues: { tag, eid } })}
      />
    </EmptyState>
  );
}
