import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useFeedback } from '@/components/feedback/FeedbackContext';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import type { Navigation } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

/** At launch, reopens the animal form that was open when Android killed the app behind the camera. */
export function useAnimalDraftRecovery(): void {
  const navigation = useNavigation<Navigation>();
  const { photoPicker } = useServices();
  const { showError } = useFeedback();
  const { animalDraft } = useSettings();
  const saveSettings = useSaveSettingsMutation();

  const recoverDraft = useEffectEvent(async () => {
    if (!animalDraft) return;
    const { animalId, values } = animalDraft;
    await saveSettings({ animalDraft: null });
    const pendingUri = await photoPicker.getPendingPhotoUri().catch(showError);
    navigation.navigate('AnimalForm', {
      animalId,
      initialValues: { ...values, newPhotoUri: pendingUri ?? values.newPhotoUri },
    });
  });

  useEffect(() => {
    recoverDraft().catch(showError);
  }, [showError]);
}
