import type { ProtocolNote } from '@penside/contract';

import { useReference } from '@/hooks/reference';
import { useSettings } from '@/hooks/settings';

export function useUnreadNotes(): ProtocolNote[] {
  const { readNoteIds } = useSettings();
  return useReference().protocolNotes.filter(({ id }) => !readNoteIds.includes(id));
}
