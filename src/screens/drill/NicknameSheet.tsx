import type { ReactNode } from 'react';

import { TextPromptSheet } from '@/components/form/TextPromptSheet';
import { validateNickname } from '@/domain/drill';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';

interface Props {
  submitLabel: string;
  onSaved?: (nickname: string) => Promise<void>;
  onDismiss: () => void;
}

export function NicknameSheet({ submitLabel, onSaved, onDismiss }: Props): ReactNode {
  const settings = useSettings();
  const saveSettings = useSaveSettingsMutation();

  async function handleSubmit(nickname: string): Promise<void> {
    await saveSettings({ nickname });
    onDismiss();
    await onSaved?.(nickname);
  }

  return (
    <TextPromptSheet
      title="Your leaderboard name"
      label="Nickname"
      hint="It is public: anyone can read the leaderboard. Don’t use your real name."
      initialText={settings.nickname}
      validateText={validateNickname}
      submitLabel={submitLabel}
      onSubmit={handleSubmit}
      onDismiss={onDismiss}
    />
  );
}
