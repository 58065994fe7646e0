import { type ReactNode, useState } from 'react';

import { NavigationRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentsField } from '@/components/form/ChoiceFields';
import { FieldRow } from '@/components/form/LabeledField';
import { APPEARANCES, LABEL_REGIONS } from '@/domain/settings';
import { capitalizeText } from '@/domain/text';
import { TEMPERATURE_UNITS, WEIGHT_UNITS } from '@/domain/units';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import type { StackScreenProps } from '@/navigation/types';

import { ReminderSettings } from './ReminderSettings';
import { useLastBackupText } from './useLastBackupText';
import { NicknameSheet } from '../drill/NicknameSheet';
import { ReminderBanner } from '../treatment/ReminderBanner';

const LABEL_REGION_NAMES = { US: 'United States', other: 'Elsewhere' };

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const settings = useSettings();
  const saveSettings = useSaveSettingsMutation();
  const lastBackupText = useLastBackupText();
  const [isEditingNickname, setIsEditingNickname] = useState(false);

  return (
    <ScrollScreen title="Settings">
      <ReminderBanner />
      <ReminderSettings />
      <Section title="Units and display" gap="md">
        <FieldRow>
          <SegmentsField
            label="Weight"
            options={WEIGHT_UNITS}
            getLabel={String}
            value={settings.weightUnit}
            onChange={(weightUnit) => saveSettings({ weightUnit })}
          />
          <SegmentsField
            label="Temperature"
            options={TEMPERATURE_UNITS}
            getLabel={String}
            value={settings.temperatureUnit}
            onChange={(temperatureUnit) => saveSettings({ temperatureUnit })}
          />
        </FieldRow>
        <SegmentsField
          label="Appearance"
          options={APPEARANCES}
          getLabel={capitalizeText}
          value={settings.appearance}
          onChange={(appearance) => saveSettings({ appearance })}
        />
        <SegmentsField
          label="Drug labels"
          hint="Withdrawal times are filled in from US labels only. Elsewhere, you type them from your own bottle."
          options={LABEL_REGIONS}
          getLabel={(region) => LABEL_REGION_NAMES[region]}
          value={settings.labelRegion}
          onChange={(labelRegion) => saveSettings({ labelRegion })}
        />
      </Section>
      <Section title="Drill" gap="none">
        <NavigationRow
          title="Nickname"
          subtitle={settings.nickname || 'Not set'}
          onPress={() => setIsEditingNickname(true)}
        />
      </Section>
      <Section title="Your records" gap="none">
        <NavigationRow
          title="Data export"
          subtitle="Spreadsheets and printed records"
          onPress={() => navigation.navigate('Export')}
        />
        <NavigationRow
          title="Backup and restore"
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
      </Section>
      {isEditingNickname && (
        <NicknameSheet submitLabel="Save" onDismiss={() => setIsEditingNickname(false)} />
      )}
    </ScrollScreen>
  );
}
