import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow, NavigationRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { MAX_LEAD_TIME_HOURS } from '@/domain/settings';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import { useServices } from '@/services/ServicesContext';
import { SIZE } from '@/theme/metrics';

export function ReminderSettings(): ReactNode {
  const { openExactAlarmSettings } = useServices().systemSettings;
  const { leadTimeHours } = useSettings();
  const saveSettings = useSaveSettingsMutation();

  return (
    <Section title="Reminders" gap="none">
      <ListRow
        title="Lead time"
        subtitle={leadTimeHours === 0 ? 'Only when a withdrawal ends' : 'Before a withdrawal ends'}
        trailing={
          <Row gap="none">
            <IconButton
              icon="minus-circle-outline"
              label="Shorter lead time"
              isDisabled={leadTimeHours === 0}
              onPress={() => saveSettings({ leadTimeHours: leadTimeHours - 1 })}
            />
            <Text
              variant="lead"
              align="center"
              style={{ minWidth: SIZE.chip }}
            >{`${leadTimeHours} h`}</Text>
            <IconButton
              icon="plus-circle-outline"
              label="Longer lead time"
              isDisabled={leadTimeHours === MAX_LEAD_TIME_HOURS}
              onPress={() => saveSettings({ leadTimeHours: leadTimeHours + 1 })}
            />
          </Row>
        }
      />
      {openExactAlarmSettings && (
        <NavigationRow
          title="On-time reminders"
          subtitle="Allow “Alarms & reminders”, or they can come up to an hour late"
          onPress={openExactAlarmSettings}
        />
      )}
    </Section>
  );
}
