import { MAX_DRILL_SCORE } from '@penside/contract';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Circle } from '@/components/Circle';
import { DetailLine } from '@/components/DetailLine';
import { Link } from '@/components/Link';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedSection } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import {
  type AttemptSummary,
  formatDuration,
  getPersonalBest,
  getWeekTotal,
  isOwnEntry,
  type WeekTotal,
} from '@/domain/drill';
import { formatCount, formatInteger } from '@/domain/text';
import { useLeaderboardQuery } from '@/hooks/drill';

function EntryRow({
  entry,
  isOwn,
}: {
  entry: WeekTotal & { rank: number };
  isOwn: boolean;
}): ReactNode {
  return (
    <ListRow
      leading={
        <Circle color={isOwn ? 'textPrimary' : 'surface'}>
          <Text weight="semibold" color={isOwn ? 'background' : 'textPrimary'}>
            {entry.rank}
          </Text>
        </Circle>
      }
      title={isOwn ? `${entry.nickname} (you)` : entry.nickname}
      subtitle={`${formatCount(entry.playCount, 'day')} · ${formatDuration(entry.durationMs)}`}
      trailing={<Text variant="title">{formatInteger(entry.score)}</Text>}
    />
  );
}

/** The user's own figures come from the phone, so they show with no connection too. */
export function Leaderboard({
  isoWeek,
  attempts,
}: {
  isoWeek: string;
  attempts: AttemptSummary[];
}): ReactNode {
  const { data, isError, refetch } = useLeaderboardQuery(isoWeek);
  const personalBest = getPersonalBest(attempts);
  const ownTotal = getWeekTotal(attempts, isoWeek);
  const ownEntry = data?.entries.find((entry) => isOwnEntry(entry, ownTotal));

  return (
    <>
      <Card tone="neutral">
        <DetailLine
          label="Personal best"
          value={personalBest === null ? 'None yet' : `${personalBest} of ${MAX_DRILL_SCORE}`}
        />
        {ownTotal && <DetailLine label="Your week" value={formatCount(ownTotal.score, 'point')} />}
        {data && ownEntry && (
          <DetailLine
            label="Your rank"
            value={`${ownEntry.rank} of ${formatInteger(data.playerCount)}`}
          />
        )}
      </Card>
      {isError && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message="The leaderboard can’t be reached. A ranked result is sent once it can."
        >
          <Link label="Retry" onPress={() => refetch()} />
        </Notice>
      )}
      {!data && !isError && <Skeleton />}
      {data && (
        <PagedSection
          title="This week’s leaders"
          gap="none"
          items={data.entries}
          renderItem={(entry, index) => (
            <EntryRow key={index} entry={entry} isOwn={entry === ownEntry} />
          )}
          emptyMessage="Nobody has played this week yet."
        />
      )}
    </>
  );
}
