import { getIsoWeek } from '@penside/contract';
import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { TextPromptSheet } from '@/components/form/TextPromptSheet';
import { validateDistrict } from '@/domain/signal';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import { useNow } from '@/services/NowContext';

import { ReportCard } from './ReportCard';

interface Props {
  /** Also asks for consent, and switches contribution on. */
  startsContributing?: boolean;
  onDismiss: () => void;
}

export function DistrictSheet({ startsContributing, onDismiss }: Props): ReactNode {
  const settings = useSettings();
  const saveSettings = useSaveSettingsMutation();
  const isoWeek = getIsoWeek(useNow());

  function renderConsent(district: string): ReactNode {
    return (
      <>
        <Text variant="meta">
          Anyone can read a district’s counts. Each case that you close from now on sends one
          report. Cases that you closed earlier are not sent.
        </Text>
        <ReportCard
          title="A sample report"
          report={{
            district: district || 'Your district',
            diagnosis: 'Foot rot',
            isoWeek,
            severity: 'moderate',
          }}
        />
      </>
    );
  }

  return (
    <TextPromptSheet
      title={startsContributing ? 'Contribute to the board' : 'Your district'}
      label="District"
      hint="A county or area, not a farm"
      initialText={settings.district}
      validateText={validateDistrict}
      renderPreview={startsContributing ? renderConsent : undefined}
      submitLabel={startsContributing ? 'Start contributing' : 'Save district'}
      onSubmit={(district) =>
        saveSettings(startsContributing ? { district, isContributing: true } : { district }).then(
          onDismiss,
        )
      }
      onDismiss={onDismiss}
    />
  );
}
