import { type ReactNode, useState } from 'react';

import { Column } from '@/components/Layout';
import { NavigationRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextPromptSheet } from '@/components/form/TextPromptSheet';
import { MAX_NAME_LENGTH, resolvePen } from '@/domain/animal';
import type { Herd } from '@/domain/herd/herd';

import { useAnimalCommands } from '../animal/useAnimalCommands';

export function RenamePenSheet({
  herd,
  onDismiss,
}: {
  herd: Herd;
  onDismiss: () => void;
}): ReactNode {
  const { moveAnimals } = useAnimalCommands();
  const [pen, setPen] = useState<string | null>(null);

  if (pen === null) {
    return (
      <Sheet title="Rename or merge a pen" onDismiss={onDismiss}>
        <Column>
          {herd.pens.map(({ name, headCount }) => (
            <NavigationRow
              key={name}
              title={name}
              subtitle={`${headCount} head`}
              onPress={() => setPen(name)}
            />
          ))}
        </Column>
      </Sheet>
    );
  }

  const otherPens = herd.pens.map(({ name }) => name).filter((name) => name !== pen);

  async function handleSubmit(text: string): Promise<void> {
    await moveAnimals(
      herd.entries.filter(({ penGroup }) => penGroup === pen),
      resolvePen(text, otherPens),
    );
    onDismiss();
  }

  function renderMergeNotice(text: string): ReactNode {
    const targetPen = resolvePen(text, otherPens);
    return (
      text !== '' &&
      otherPens.includes(targetPen) && (
        <Notice tone="warning" message={`This merges ${pen} into ${targetPen}.`} />
      )
    );
  }

  return (
    <TextPromptSheet
      title={`Rename ${pen}`}
      label="Pen name"
      hint="Type the name of another pen to merge the two."
      initialText={pen}
      maxLength={MAX_NAME_LENGTH}
      submitLabel="Save"
      validateText={(text) => (text === '' ? 'Enter a name' : null)}
      renderPreview={renderMergeNotice}
      onSubmit={handleSubmit}
      onDismiss={onDismiss}
    />
  );
}
