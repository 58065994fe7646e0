import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Link } from '@/components/Link';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { InputBox } from '@/components/form/InputBox';
import { formatCount, joinDetails } from '@/domain/text';
import { useSettings } from '@/hooks/settings';
import { useQueuedReportCountQuery, useStopContributingMutation } from '@/hooks/signal';
import type { Navigation } from '@/navigation/types';
import { SPACING } from '@/theme/metrics';

import { DistrictSheet } from './DistrictSheet';

export function ContributionCard({ onEditDistrict }: { onEditDistrict: () => void }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { isContributing, district } = useSettings();
  const { showSnackbar } = useFeedback();
  const queuedCount = useQueuedReportCountQuery().data;
  const stopContributing = useStopContributingMutation();
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  async function handleToggle(isOn: boolean): Promise<void> {
    if (isOn) return setIsAskingConsent(true);
    showSnackbar(
      `Contribution is off. ${formatCount(await stopContributing(), 'unsent report')} deleted.`,
    );
  }

  return (
    <Card tone="neutral">
      <SwitchRow
        label="Contribute my closed cases"
        description={joinDetails([
          'Anonymous',
          queuedCount ? `${queuedCount} waiting to send` : null,
        ])}
        value={isContributing}
        onChange={handleToggle}
      />
      <Column style={{ marginBottom: -SPACING.md }}>
        <Touchable aria-label={`District: ${district || 'not set'}`} onPress={onEditDistrict}>
          <InputBox>
            <Icon name="map-marker-outline" size={22} />
            <Text color={district ? 'textPrimary' : 'textHint'}>
              {district || 'County or area'}
            </Text>
          </InputBox>
        </Touchable>
        <Link label="What I’ve shared" onPress={() => navigation.navigate('SharedReports')} />
      </Column>
      {isAskingConsent && (
        <DistrictSheet startsContributing onDismiss={() => setIsAskingConsent(false)} />
      )}
    </Card>
  );
}
