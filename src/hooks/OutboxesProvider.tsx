import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackContext';
import { createRequiredContext } from '@/services/createRequiredContext';
import { createDrillResultOutbox } from '@/sync/drillResultOutbox';
import type { Outbox, OutboxListeners } from '@/sync/outbox';
import { createReportOutbox } from '@/sync/reportOutbox';

import { useActionContext } from './AppContext';
import { RECORDS_KEY } from './records';

export const REPORTS_KEY = ['reports'];
export const DRILL_KEY = ['drill'];

interface Outboxes {
  reportOutbox: Outbox;
  drillResultOutbox: Outbox;
}

const [OutboxesContext, useOutboxes] = createRequiredContext<Outboxes>('OutboxesContext');
export { useOutboxes };

/** Sends the waiting reports and drill results at launch, on foreground and on reconnect. */
export function OutboxesProvider({ children }: { children: ReactNode }): ReactNode {
  const context = useActionContext();
  const queryClient = useQueryClient();
  const { showSnackbar } = useFeedback();

  const [outboxes] = useState(() => {
    const createListeners = (queryKey: string[]): OutboxListeners => ({
      onChange: () => void queryClient.invalidateQueries({ queryKey }),
      onError: (error) =>
        showSnackbar(`Sending was interrupted and will be tried again. ${String(error)}`),
    });
    return {
      reportOutbox: createReportOutbox(context, createListeners([...RECORDS_KEY, ...REPORTS_KEY])),
      drillResultOutbox: createDrillResultOutbox(context, createListeners(DRILL_KEY)),
    };
  });

  useEffect(() => {
    const cleanups = Object.values(outboxes).flatMap(({ flushQueue, cancelRetry }) => {
      const startFlush = (): void => void flushQueue();
      startFlush();
      return [
        context.lifecycle.subscribeToForeground(startFlush),
        context.network.subscribeToReconnect(startFlush),
        cancelRetry,
      ];
    });
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [context, outboxes]);

  return <OutboxesContext value={outboxes}>{children}</OutboxesContext>;
}
