import type { ProtocolNote } from '@penside/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Notice } from '@/components/Notice';
import { useGuardedHandler } from '@/components/feedback/useGuardedHandler';
import { joinDetails } from '@/domain/text';
import { getLocalDate } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import { useTimeFormat } from '@/services/NowContext';

/** Showing a note marks it as read. It keeps its "New" mark until the screen closes. */
export function ProtocolNoteCard({
  note,
  children,
}: {
  note: ProtocolNote;
  children?: ReactNode;
}): ReactNode {
  const format = useTimeFormat();
  const saveSettings = useSaveSettingsMutation();
  const [isNew] = useState(!useSettings().readNoteIds.includes(note.id));
  const markRead = useEffectEvent(
    useGuardedHandler(() =>
      saveSettings(({ readNoteIds }) => ({ readNoteIds: [...readNoteIds, note.id] })),
    ),
  );

  useEffect(() => {
    if (isNew) markRead();
  }, [isNew]);

  const date = formatDate(getLocalDate(Date.parse(note.publishedAt)), format);
  return (
    <Notice
      tone="warning"
      icon="note-text-outline"
      title={joinDetails(['Protocol note', date, isNew && 'New'])}
      message={note.text}
    >
      {children}
    </Notice>
  );
}
