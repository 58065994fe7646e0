import type { DeckQuestion } from '@penside/contract';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { MetaText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { calculatePoints, type DrillAnswer, type DrillAttempt } from '@/domain/drill';
import { findMonograph } from '@/domain/reference';
import { useReference } from '@/hooks/reference';

import { MonographButton } from '../reference/MonographButton';

/** A missed question starts expanded. */
function ReviewItem({
  question,
  answer,
}: {
  question: DeckQuestion;
  answer: DrillAnswer | undefined;
}): ReactNode {
  const { order, stem, options, answerIndex, explanation } = question;
  const monograph = findMonograph(useReference(), question.monographId);
  const points = calculatePoints(question, answer);
  const isRight = points > 0;
  const [isExpanded, setIsExpanded] = useState(!isRight);
  const chosenOption = options[answer?.optionIndex ?? -1];

  return (
    <Card>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row align="flex-start">
          <Icon
            name={isRight ? 'check-circle' : 'close-circle'}
            color={isRight ? 'success' : 'error'}
          />
          <Column fill gap="xs">
            <Text
              variant="meta"
              weight="medium"
              numberOfLines={isExpanded ? undefined : 2}
            >{`${order}. ${stem}`}</Text>
            {!isRight && (
              <MetaText>{chosenOption ? `You chose: ${chosenOption}` : 'Not answered'}</MetaText>
            )}
            <Text weight="semibold" color="success">
              {options[answerIndex]}
            </Text>
          </Column>
          {isRight && <Text variant="lead">+{points}</Text>}
        </Row>
      </Touchable>
      {isExpanded && <Text variant="meta">{explanation}</Text>}
      {isExpanded && <MonographButton monograph={monograph} isCompact />}
    </Card>
  );
}

export function DrillReview({
  attempt: { questions, answers },
}: {
  attempt: DrillAttempt;
}): ReactNode {
  return questions.map((question, index) => (
    <ReviewItem key={question.id} question={question} answer={answers[index]} />
  ));
}
