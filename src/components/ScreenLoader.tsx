import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { Skeleton } from './Skeleton';

interface Props<Data> extends ScreenHeaderProps {
  /** data is undefined while loading, and null when the record no longer exists. */
  query: { data: Data | null | undefined; isError: boolean; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and deleted states of a screen, and children once query has data. */
export function ScreenLoader<Data>({ query, children, ...header }: Props<Data>): ReactNode {
  const navigation = useNavigation();
  const { data, isError, refetch } = query;

  // An error outranks earlier data, which could omit a withdrawal that was just saved.
  if (isError) {
    return (
      <ScrollScreen {...header}>
        <EmptyState
          icon="database-alert-outline"
          title="Couldn’t read your records"
          message="Nothing has been changed or lost."
        >
          <Button label="Retry" onPress={() => refetch()} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (data === undefined)
    return (
      <ScrollScreen {...header}>
        <Skeleton />
      </ScrollScreen>
    );
  if (data === null) {
    return (
      <ScrollScreen {...header}>
        <MissingRecord onBack={() => navigation.goBack()} />
      </ScrollScreen>
    );
  }
  return children(data);
}

export function MissingRecord({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <EmptyState
      icon="file-remove-outline"
      title="This is no longer here"
      message="It has been deleted or withdrawn."
    >
      <Button label="Go back" onPress={onBack} />
    </EmptyState>
  );
}
