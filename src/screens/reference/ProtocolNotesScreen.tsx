import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Link } from '@/components/Link';
import { ScrollScreen } from '@/components/Screen';
import { findMonograph } from '@/domain/reference';
import { useReference } from '@/hooks/reference';
import type { StackScreenProps } from '@/navigation/types';

import { ProtocolNoteCard } from './ProtocolNoteCard';

export function ProtocolNotesScreen({ navigation }: StackScreenProps<'ProtocolNotes'>): ReactNode {
  const reference = useReference();
  return (
    <ScrollScreen title="Protocol notes">
      {reference.protocolNotes.length === 0 && (
        <EmptyState
          icon="note-text-outline"
          title="No notes yet"
          message="Corrections to the reference arrive here when the app starts with a connection."
        />
      )}
      {reference.protocolNotes.map((note) => {
        const monograph = findMonograph(reference, note.monographId);
        return (
          <ProtocolNoteCard key={note.id} note={note}>
            {monograph && (
              <Link
                label={monograph.title}
                onPress={() => navigation.navigate('Monograph', { monographId: monograph.id })}
              />
            )}
          </ProtocolNoteCard>
        );
      })}
    </ScrollScreen>
  );
}
