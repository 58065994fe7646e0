import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { ActionContext } from '@/actions/context';
import { listTreatedAnimals } from '@/db/treatments';
import { getHerdWithdrawals, getNextClearAt, type HerdWithdrawals } from '@/domain/herdWithdrawals';
import { roundUpToMinute } from '@/domain/time';
import type { TreatedAnimal } from '@/domain/withdrawal';
import { NowContext } from '@/services/NowContext';
import { createRequiredContext } from '@/services/createRequiredContext';

import { useActionContext } from './AppContext';
import { definePreloadedQuery, type PreloadedQuery, usePreloadedData } from './queryClient';
import { RECORDS_KEY } from './records';

interface TreatedAnimalsData {
  /** Complete for any instant from loadedAt on. */
  treatedAnimals: TreatedAnimal[];
  loadedAt: number;
}

export function defineTreatedAnimalsQuery({
  database,
  clock,
}: ActionContext): PreloadedQuery<TreatedAnimalsData> {
  return definePreloadedQuery([...RECORDS_KEY, 'treatedAnimals'], async () => {
    const loadedAt = clock.getNow();
    return { loadedAt, treatedAnimals: await listTreatedAnimals(database, loadedAt) };
  });
}

const [WithdrawalsContext, useHerdWithdrawals] =
  createRequiredContext<HerdWithdrawals>('WithdrawalsContext');
export { useHerdWithdrawals };

/** Provides one instant, and the herd's withdrawals at that instant, to every screen. */
export function WithdrawalsProvider({ children }: { children: ReactNode }): ReactNode {
  const context = useActionContext();
  const { clock, lifecycle, locale } = context;
  const queryClient = useQueryClient();
  const data = usePreloadedData(defineTreatedAnimalsQuery(context));
  const [tick, setTick] = useState({ data, at: data.loadedAt });
  const now = tick.data === data ? tick.at : data.loadedAt;

  const readClock = useEffectEvent(() => {
    const at = clock.getNow();
    // Setting the phone's clock back reactivates withdrawals that the loaded rows leave out.
    if (at < data.loadedAt) void queryClient.invalidateQueries({ queryKey: RECORDS_KEY });
    else setTick({ data, at });
  });

  useEffect(() => {
    const nextTickAt = Math.min(roundUpToMinute(now + 1), getNextClearAt(data.treatedAnimals, now));
    return clock.scheduleAt(nextTickAt, () => readClock());
  }, [clock, data, now]);
  useEffect(() => lifecycle.subscribeToForeground(() => readClock()), [lifecycle]);

  const withdrawals = useMemo(() => getHerdWithdrawals(data.treatedAnimals, now), [data, now]);
  const timeFormat = useMemo(
    () => ({ now, uses24HourClock: locale.uses24HourClock() }),
    [locale, now],
  );
  return (
    <NowContext value={timeFormat}>
      <WithdrawalsContext value={withdrawals}>{children}</WithdrawalsContext>
    </NowContext>
  );
}
