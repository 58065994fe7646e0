import { DECK_SIZE, getIsoWeek, getUtcDate } from '@penside/contract';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Link } from '@/components/Link';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import {
  type AttemptSummary,
  DRILL_MODE_LABELS,
  getNextMode,
  QUESTION_SECONDS,
} from '@/domain/drill';
import { formatLongDate } from '@/domain/timeFormat';
import { useAttemptsQuery, useDeckQuery, useStartAttemptMutation } from '@/hooks/drill';
import { useSettings } from '@/hooks/settings';
import type { StackScreenProps } from '@/navigation/types';
import { useNow } from '@/services/NowContext';

import { DrillHero } from './DrillHero';
import { Leaderboard } from './Leaderboard';
import { NicknameSheet } from './NicknameSheet';

const TITLE = 'Daily drill';

const MODE_NOTICES = {
  ranked: {
    icon: 'trophy-outline',
    message:
      'Everyone gets this deck today. Only your first attempt counts, even if you leave it unfinished.',
  },
  practice: {
    icon: 'repeat',
    message: 'You have used today’s ranked attempt. A new deck comes at midnight UTC.',
  },
  offline: {
    icon: 'cloud-off-outline',
    message: 'Today’s deck can’t be reached. This one does not use up your ranked attempt.',
  },
} as const;

function Drill({
  navigation,
  attempts,
}: StackScreenProps<'Drill'> & { attempts: AttemptSummary[] }): ReactNode {
  const now = useNow();
  const settings = useSettings();
  const { data: deck = null, isPending, refetch } = useDeckQuery();
  const startAttempt = useStartAttemptMutation();
  const [isAskingNickname, setIsAskingNickname] = useState(false);
  const mode = getNextMode(attempts, deck?.date ?? null);

  async function startDrill(nickname: string): Promise<void> {
    if (mode === 'ranked' && nickname === '') return setIsAskingNickname(true);
    navigation.navigate('DrillPlay', { attemptId: await startAttempt(deck, nickname) });
  }

  return (
    <ScrollScreen
      title={TITLE}
      subtitle={formatLongDate(getUtcDate(now))}
      footer={
        <Button
          label={isPending ? 'Getting today’s deck…' : 'Start'}
          isDisabled={isPending}
          onPress={() => startDrill(settings.nickname)}
        />
      }
    >
      <DrillHero
        figure={DECK_SIZE}
        title={`${DECK_SIZE} questions`}
        lines={[
          `${QUESTION_SECONDS} seconds each`,
          '10 points for a right answer, and up to 10 more for speed',
        ]}
      />
      {!isPending && (
        <Notice tone="neutral" title={DRILL_MODE_LABELS[mode]} {...MODE_NOTICES[mode]}>
          {mode === 'offline' && <Link label="Try today’s deck again" onPress={() => refetch()} />}
        </Notice>
      )}
      <Leaderboard isoWeek={getIsoWeek(now)} attempts={attempts} />
      {isAskingNickname && (
        <NicknameSheet
          submitLabel="Save and start"
          onSaved={startDrill}
          onDismiss={() => setIsAskingNickname(false)}
        />
      )}
    </ScrollScreen>
  );
}

export function DrillScreen(props: StackScreenProps<'Drill'>): ReactNode {
  const query = useAttemptsQuery();
  return (
    <ScreenLoader title={TITLE} query={query}>
      {(attempts) => <Drill {...props} attempts={attempts} />}
    </ScreenLoader>
  );
}
