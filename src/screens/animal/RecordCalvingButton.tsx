import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { InstantField } from '@/components/form/DateFields';
import { useRecordCalvingMutation, useRemoveCalvingMutation } from '@/hooks/treatments';
import { useServices } from '@/services/ServicesContext';

export function RecordCalvingButton({ animalId }: { animalId: string }): ReactNode {
  const { clock } = useServices();
  const { showSnackbar } = useFeedback();
  const recordCalving = useRecordCalvingMutation();
  const removeCalving = useRemoveCalvingMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [calvedAt, setCalvedAt] = useState<number | null>(null);

  async function handleSave(): Promise<void> {
    const treatmentIds = await recordCalving(animalId, calvedAt ?? clock.getNow());
    setIsSheetOpen(false);
    showSnackbar('Calving recorded', () => removeCalving(treatmentIds));
  }

  return (
    <>
      <Button label="Record calving" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet
          title="Record calving"
          onDismiss={() => setIsSheetOpen(false)}
          footer={<Button label="Save calving" onPress={handleSave} />}
        >
          <InstantField
            label="Calved"
            hint="The milk hours run from the calving or from the end of the minimum dry period, whichever is later."
            value={calvedAt}
            onChange={setCalvedAt}
          />
        </Sheet>
      )}
    </>
  );
}
