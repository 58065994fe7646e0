import { BCS_GUIDE } from '@penside/content';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/Card';
import { Column, Divider } from '@/components/Layout';
import { ScrollScreen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { formatBcs } from '@/domain/units';

import { BcsDrawing } from './BcsDrawing';

const WHOLE_SCORES = BCS_GUIDE.map(({ score }) => score).filter(Number.isInteger);
const INITIAL_SCORE = 3;

export function BcsGuideScreen(): ReactNode {
  const [wholeScore, setWholeScore] = useState(INITIAL_SCORE);
  return (
    <ScrollScreen title="Body condition guide" subtitle="Scores 1.0 to 5.0, by quarter points">
      <Segments
        label="Score"
        options={WHOLE_SCORES}
        getLabel={String}
        value={wholeScore}
        onChange={setWholeScore}
      />
      <Card tone="neutral">
        <BcsDrawing score={wholeScore} />
      </Card>
      {BCS_GUIDE.filter(({ score }) => Math.floor(score) === wholeScore).map(
        ({ score, title, look, feel }) => (
          <Column key={score} gap="sm">
            <Text variant="title" role="heading">
              {formatBcs(score)}
              <Text weight="semibold" color="textSecondary">{`  ${title}`}</Text>
            </Text>
            <Text>
              <Text weight="semibold">See. </Text>
              {look}
            </Text>
            <Text>
              <Text weight="semibold">Feel. </Text>
              {feel}
            </Text>
            <Divider />
          </Column>
        ),
      )}
    </ScrollScreen>
  );
}
