import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Circle } from '@/components/Circle';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { NavigationRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { MetaText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { StackScreenProps } from '@/navigation/types';
import { SIZE } from '@/theme/metrics';

import { useLastBackupText } from './useLastBackupText';

interface FeatureProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function FeatureCard({ icon, title, subtitle, onPress }: FeatureProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Card tone="neutral">
        <Row gap="md">
          <Circle size={SIZE.control} color="textPrimary">
            <Icon name={icon} size={28} color="background" />
          </Circle>
          <Column fill>
            <Text variant="lead">{title}</Text>
            <MetaText>{subtitle}</MetaText>
          </Column>
          <Icon name="chevron-right" color="textHint" />
        </Row>
      </Card>
    </Touchable>
  );
}

export function MoreScreen({ navigation }: StackScreenProps<'MoreHome'>): ReactNode {
  const lastBackupText = useLastBackupText();
  return (
    <ScrollScreen title="More" leading={null}>
      <FeatureCard
        icon="chart-line-variant"
        title="Signal board"
        subtitle="What vets are seeing this week, from anonymous reports"
        onPress={() => navigation.navigate('SignalBoard')}
      />
      <FeatureCard
        icon="timer-outline"
        title="Daily drill"
        subtitle="Twelve timed questions, the same for everyone"
        onPress={() => navigation.navigate('Drill')}
      />
      <Column>
        <NavigationRow
          icon="cog-outline"
          title="Settings"
          subtitle="Reminders, units and export"
          onPress={() => navigation.navigate('Settings')}
        />
        <NavigationRow
          icon="content-save-outline"
          title="Backup and restore"
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <NavigationRow
          icon="information-outline"
          title="About"
          subtitle="Version and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </Column>
    </ScrollScreen>
  );
}
