import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { EarTag } from '@/components/EarTag';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';

interface Props {
  figure: number;
  title: string;
  lines: string[];
}

export function DrillHero({ figure, title, lines }: Props): ReactNode {
  return (
    <Card tone="solid">
      <Row gap="lg">
        <EarTag size={84} label={String(figure)} />
        <Column fill gap="xs">
          <Text variant="title" color="background">
            {title}
          </Text>
          {lines.map((text) => (
            <Text key={text} variant="meta" color="background">
              {text}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
