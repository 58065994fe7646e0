import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { EarTag } from '@/components/EarTag';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { MetaText, Text } from '@/components/Text';
import { type Topic, TopicList } from '@/components/TopicList';
import { CONTENT_ORIGIN_TEXT } from '@/domain/reference';
import { useServices } from '@/services/ServicesContext';

const PRIVACY_TOPICS: Topic[] = [
  {
    icon: 'cellphone-lock',
    title: 'Your records stay on this phone',
    text: 'The developer collects no personal data. There is no account, advertising or analytics. Files leave only when you share them.',
  },
  {
    icon: 'cloud-outline',
    title: 'Your phone’s own backup',
    text: 'If iCloud or Google backup is on, the phone copies Penside’s records into it. Google’s leaves out the photos.',
  },
  {
    icon: 'chart-line-variant',
    title: 'The signal board',
    text: 'Only if you switch it on, a closed case sends a district, a diagnosis, a week and a severity. Opening “My district” sends the district.',
  },
  {
    icon: 'timer-outline',
    title: 'The drill',
    text: 'A ranked result sends its date, score and time, your nickname and a random key. The key is never sent with a signal report.',
  },
];

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <ScrollScreen title="About">
      <Card tone="neutral">
        <Row gap="lg">
          <EarTag size={64} hasCross />
          <Column fill>
            <Text variant="metric">Penside</Text>
            <MetaText>Version {appVersion}</MetaText>
          </Column>
        </Row>
      </Card>
      <Notice
        tone="warning"
        title="Check the label"
        message={`${CONTENT_ORIGIN_TEXT} The bottle’s label and your own judgment come first.`}
      />
      <Section title="Privacy" gap="md">
        <TopicList topics={PRIVACY_TOPICS} />
      </Section>
    </ScrollScreen>
  );
}
