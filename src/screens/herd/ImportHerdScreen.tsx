import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { type HerdFile, useHerdQuery, usePickHerdFileMutation } from '@/hooks/herd';

import { ImportPreview } from './ImportPreview';

const TITLE = 'Import a herd list';

export function ImportHerdScreen(): ReactNode {
  const herdQuery = useHerdQuery();
  const pickHerdFile = usePickHerdFileMutation();
  const [file, setFile] = useState<HerdFile | null>(null);

  if (file) {
    return (
      <ScreenLoader title={TITLE} query={herdQuery}>
        {({ herd }) => (
          <ImportPreview title={TITLE} file={file} herd={herd} onDiscard={() => setFile(null)} />
        )}
      </ScreenLoader>
    );
  }
  return (
    <ScrollScreen
      title={TITLE}
      footer={<Button label="Choose a file" onPress={() => pickHerdFile().then(setFile)} />}
    >
      <EmptyState
        icon="file-table-outline"
        title="Bring in the whole herd"
        message="Choose a CSV or TSV file from a spreadsheet, herd software or a tag reader, with one animal to a row. You will see what is added before anything is saved."
      />
    </ScrollScreen>
  );
}
