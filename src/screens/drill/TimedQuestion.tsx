import type { DeckQuestion } from '@penside/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useGuardedHandler } from '@/components/feedback/useGuardedHandler';
import {
  createAnswer,
  type DrillAnswer,
  getRemainingSeconds,
  QUESTION_DURATION_MS,
} from '@/domain/drill';
import { SECOND_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesContext';

import { AnswerOption } from './AnswerOption';
import { TimerRing } from './TimerRing';

interface Props {
  question: DeckQuestion;
  answer: DrillAnswer | undefined;
  onAnswer: (answer: DrillAnswer) => Promise<void>;
}

/** The time runs from the mount and follows the clock, so leaving the app does not pause it. */
export function TimedQuestion({ question, answer, onAnswer }: Props): ReactNode {
  const { clock } = useServices();
  const [shownAt] = useState(clock.getNow);
  const [elapsedMs, setElapsedMs] = useState(0);
  const submitAnswer = useGuardedHandler((optionIndex: number | null) =>
    onAnswer(createAnswer(optionIndex, clock.getNow() - shownAt)),
  );

  const handleTick = useEffectEvent(() => {
    const currentElapsedMs = clock.getNow() - shownAt;
    setElapsedMs(currentElapsedMs);
    if (currentElapsedMs >= QUESTION_DURATION_MS) submitAnswer(null);
  });

  useEffect(() => {
    if (answer || elapsedMs >= QUESTION_DURATION_MS) return;
    const nextSecondMs = (Math.floor(elapsedMs / SECOND_MS) + 1) * SECOND_MS;
    return clock.scheduleAt(shownAt + nextSecondMs, () => handleTick());
  }, [clock, shownAt, elapsedMs, answer]);

  function getVerdict(index: number): 'right' | 'wrong' | null {
    if (answer && index === question.answerIndex) return 'right';
    return index === answer?.optionIndex ? 'wrong' : null;
  }

  return (
    <>
      <TimerRing seconds={getRemainingSeconds(answer?.durationMs ?? elapsedMs)} />
      <Text variant="lead" weight="medium">
        {question.stem}
      </Text>
      <Column gap="sm" style={{ marginTop: 'auto' }}>
        {question.options.map((text, index) => (
          <AnswerOption
            key={index}
            index={index}
            text={text}
            verdict={getVerdict(index)}
            isDisabled={answer !== undefined}
            onPress={() => submitAnswer(index)}
          />
        ))}
      </Column>
    </>
  );
}
