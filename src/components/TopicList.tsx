import type { ReactNode } from 'react';

import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { MetaText, Text } from './Text';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

export function TopicList({ topics }: { topics: Topic[] }): ReactNode {
  return (
    <Column gap="lg">
      {topics.map(({ icon, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <Circle>
            <Icon name={icon} />
          </Circle>
          <Column fill>
            <Text weight="semibold">{title}</Text>
            <MetaText>{text}</MetaText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
