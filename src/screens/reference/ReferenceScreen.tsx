import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { NavigationRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { PagedSection } from '@/components/Section';
import { searchReference } from '@/domain/reference';
import { formatCount } from '@/domain/text';
import { formatRelativeDateTime } from '@/domain/timeFormat';
import { useContentRefreshQuery, useReference } from '@/hooks/reference';
import { useSettings } from '@/hooks/settings';
import type { StackScreenProps } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';

import { DrugRow, MonographRow } from './ReferenceRows';
import { ReferenceTiles } from './ReferenceTiles';
import { useUnreadNotes } from './useUnreadNotes';

function useFreshnessText(): string {
  const { contentCheckedAt } = useSettings();
  const { isSuccess } = useContentRefreshQuery();
  const format = useTimeFormat();
  if (contentCheckedAt === null) return 'Not checked for updates yet';
  return `${isSuccess ? 'Up to date · checked' : 'Last checked'} ${formatRelativeDateTime(contentCheckedAt, format)}`;
}

function SearchResults({ query }: { query: string }): ReactNode {
  const { monographs, drugs } = searchReference(useReference(), query);
  if (monographs.length + drugs.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No match"
        message="Try another name for the disease, one sign, or the drug’s generic name."
      />
    );
  }
  return (
    <>
      <PagedSection
        title="Drugs"
        gap="none"
        items={drugs}
        renderItem={(drug) => <DrugRow key={drug.id} drug={drug} />}
      />
      <PagedSection
        title="Diseases"
        gap="none"
        items={monographs}
        renderItem={(monograph) => <MonographRow key={monograph.id} monograph={monograph} />}
      />
    </>
  );
}

export function ReferenceScreen({ navigation }: StackScreenProps<'ReferenceHome'>): ReactNode {
  const [query, setQuery] = useState('');
  const subtitle = useFreshnessText();
  const noteCount = useReference().protocolNotes.length;
  const unreadCount = useUnreadNotes().length;

  return (
    <ScrollScreen title="Reference" subtitle={subtitle} leading={null} avoidsKeyboard>
      <SearchField
        label="Search the reference"
        placeholder="Disease, sign or drug"
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() !== '' ? (
        <SearchResults query={query} />
      ) : (
        <Column>
          <ReferenceTiles />
          <NavigationRow
            icon="cow"
            title="Body condition guide"
            subtitle="Scores 1.0 to 5.0"
            onPress={() => navigation.navigate('BcsGuide')}
          />
          <NavigationRow
            icon="note-text-outline"
            title="Protocol notes"
            subtitle={noteCount > 0 ? formatCount(noteCount, 'note') : 'None yet'}
            trailing={unreadCount > 0 && <Pill tone="solid" label={`${unreadCount} new`} />}
            onPress={() => navigation.navigate('ProtocolNotes')}
          />
        </Column>
      )}
    </ScrollScreen>
  );
}
