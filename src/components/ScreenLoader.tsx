import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { Skeleton } from './Skeleton';
import type { PressHandler } from './feedback/FeedbackContext';

export function ReadFailure({ onRetry }: { onRetry: PressHandler }): ReactNode {
  return (
    <EmptyState
      icon="database-alert-outline"
      title="Couldn’t read your records"
      message="Nothing has been changed or lost."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

export function MissingRecordScreen(header: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen {...header}>
      <EmptyState
        icon="file-remove-outline"
        title="This is no longer here"
        message="It has been deleted or retired."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}

interface Props<Data> extends ScreenHeaderProps {
  /** data is undefined while loading, and null when the record no longer exists. */
  query: { data: Data | null | undefined; isError: boolean; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and deleted states of a screen, and children once query has data. */
export function ScreenLoader<Data>({ query, children, ...header }: Props<Data>): ReactNode {
  const { data, isError, refetch } = query;

  // An error outranks earlier data, which could omit a withdrawal that was just saved.
  if (isError || data === undefined) {
    return (
      <ScrollScreen {...header}>
        {isError ? <ReadFailure onRetry={() => refetch()} /> : <Skeleton />}
      </ScrollScreen>
    );
  }
  return data === null ? <MissingRecordScreen {...header} /> : children(data);
}
