import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailLine } from '@/components/DetailLine';
import { Link } from '@/components/Link';
import { ProgressBanner } from '@/components/ProgressBanner';
import { ScrollScreen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { FieldHint } from '@/components/form/LabeledField';
import { useJobProgress } from '@/components/useJobProgress';
import type { Herd } from '@/domain/herd/herd';
import { type ImportOptions, planImport, readHerdTable } from '@/domain/herdImport';
import { formatCount, formatInteger } from '@/domain/text';
import { type HerdFile, useImportAnimalsMutation } from '@/hooks/herd';
import type { Navigation } from '@/navigation/types';
import { useToday } from '@/services/NowContext';

import { ImportColumns } from './ImportColumns';
import { ImportLists } from './ImportLists';
import { ImportQuestions } from './ImportQuestions';

interface Props {
  title: string;
  file: HerdFile;
  herd: Herd;
  onDiscard: () => void;
}

export function ImportPreview({ title, file, herd, onDiscard }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { showSnackbar } = useFeedback();
  const importAnimals = useImportAnimalsMutation();
  const [progress, runJob] = useJobProgress();
  const [options, setOptions] = useState<ImportOptions>({ today: useToday() });
  const [updatesRegistered, setUpdatesRegistered] = useState(false);

  const reading = useMemo(() => readHerdTable(file.table, options), [file, options]);
  const plan = useMemo(() => planImport(reading.animals, herd.entries), [reading, herd]);
  const { newAnimals } = plan;
  const updatedAnimals = updatesRegistered ? plan.registeredAnimals : [];
  const rejectedRows = [...reading.rejectedRows, ...plan.rejectedRows];
  const skippedRowCount = rejectedRows.filter(({ isRowSkipped }) => isRowSkipped).length;
  const importedCount = newAnimals.length + updatedAnimals.length;
  const hasQuestions = reading.ambiguities.length > 0;
  const hasUndatedWeights = reading.animals.some(
    ({ weightKg, weightDate }) => weightKg !== null && weightDate === null,
  );

  function changeOptions(changes: Partial<ImportOptions>): void {
    setOptions({ ...options, ...changes });
  }

  async function handleImport(): Promise<void> {
    await runJob('Importing', (onProgress) =>
      importAnimals({ newAnimals, registeredAnimals: updatedAnimals }, onProgress),
    );
    showSnackbar(
      `${formatCount(newAnimals.length, 'animal')} added, ${formatInteger(updatedAnimals.length)} updated`,
    );
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Herd' });
  }

  return (
    <ScrollScreen
      title={title}
      subtitle={file.name}
      banner={<ProgressBanner progress={progress} />}
      footer={
        <Button
          label={
            hasQuestions
              ? 'Answer the questions first'
              : `Import ${formatCount(importedCount, 'animal')}`
          }
          isDisabled={hasQuestions || importedCount === 0 || progress !== null}
          onPress={handleImport}
        />
      }
    >
      <ImportQuestions
        ambiguities={reading.ambiguities}
        headers={file.table.headers}
        options={options}
        onChange={changeOptions}
      />
      <Card tone="neutral">
        <DetailLine label="New animals" value={formatInteger(newAnimals.length)} />
        <DetailLine
          label="Already registered"
          value={formatInteger(plan.registeredAnimals.length)}
        />
        <DetailLine label="Rows skipped" value={formatInteger(skippedRowCount)} />
        <DetailLine
          label="Values left out"
          value={formatInteger(rejectedRows.length - skippedRowCount)}
        />
      </Card>
      {hasUndatedWeights && (
        <FieldHint>
          Weights with no date count as today’s. If they are older, add a “Weight date” column.
        </FieldHint>
      )}
      {plan.registeredAnimals.length > 0 && (
        <SwitchRow
          label="Update pen and weight"
          description="Of the animals that are already registered"
          value={updatesRegistered}
          onChange={setUpdatesRegistered}
        />
      )}
      <ImportLists plan={plan} rejectedRows={rejectedRows} />
      <ImportColumns
        headers={file.table.headers}
        reading={reading}
        onAssign={(field, index) =>
          changeOptions({ columns: { ...options.columns, [field]: index } })
        }
      />
      <Link label="Choose another file" onPress={onDiscard} />
    </ScrollScreen>
  );
}
