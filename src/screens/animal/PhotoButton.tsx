import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { NavigationRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import type { FormFields } from '@/components/form/useValidatedForm';
import type { AnimalFormValues } from '@/domain/forms/animalForm';
import { useSaveSettingsMutation } from '@/hooks/settings';
import { useServices } from '@/services/ServicesContext';
import type { PhotoSource } from '@/services/photos';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

interface Props {
  form: FormFields<AnimalFormValues>;
  animalId: string | undefined;
}

export function PhotoButton({ form: { values, setValues }, animalId }: Props): ReactNode {
  const styles = useStyles();
  const { photoPicker, photoStore, systemSettings } = useServices();
  const { requestConfirmation } = useFeedback();
  const saveSettings = useSaveSettingsMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uri =
    values.newPhotoUri ?? (values.photoFileName && photoStore.getUri(values.photoFileName));

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setIsSheetOpen(false);
    await saveSettings({ animalDraft: { animalId, values } });
    const result = await photoPicker
      .pickPhoto(source)
      .finally(() => saveSettings({ animalDraft: null }));

    if (result.status === 'picked') setValues({ newPhotoUri: result.uri });
    if (result.status !== 'denied') return;
    const opensSettings = await requestConfirmation({
      title:
        source === 'camera' ? 'Penside can’t use the camera' : 'Penside can’t open your photos',
      message: 'Allow it in the phone’s settings, then try again.',
      confirmLabel: 'Open settings',
    });
    if (opensSettings) await systemSettings.openAppSettings();
  }

  function removePhoto(): void {
    setIsSheetOpen(false);
    setValues({ photoFileName: null, newPhotoUri: null });
  }

  return (
    <>
      <Touchable
        aria-label={uri ? 'Change photo' : 'Add photo'}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="camera-plus-outline" size={28} />
        {uri && <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Photo" onDismiss={() => setIsSheetOpen(false)}>
          <Column>
            <NavigationRow
              icon="camera-outline"
              title="Take a photo"
              onPress={() => pickPhoto('camera')}
            />
            <NavigationRow
              icon="image-outline"
              title="Choose from library"
              onPress={() => pickPhoto('library')}
            />
            {uri && (
              <NavigationRow icon="trash-can-outline" title="Remove photo" onPress={removePhoto} />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZE.control,
    height: SIZE.control,
    marginTop: SPACING.xl,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
}));
