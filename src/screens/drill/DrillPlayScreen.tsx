import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { MetaText, Text } from '@/components/Text';
import { useFeedback } from '@/components/feedback/FeedbackContext';
import { useGuardedHandler } from '@/components/feedback/useGuardedHandler';
import { DRILL_MODE_LABELS, type DrillAttempt } from '@/domain/drill';
import {
  useAnswerQuestionMutation,
  useAttemptQuery,
  useFinishAttemptMutation,
} from '@/hooks/drill';
import type { StackScreenProps } from '@/navigation/types';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { TimedQuestion } from './TimedQuestion';

type Props = StackScreenProps<'DrillPlay'>;

function DrillPlay({ navigation, attempt }: Props & { attempt: DrillAttempt }): ReactNode {
  const { id: attemptId, questions, answers, mode, score } = attempt;
  const styles = useStyles();
  const { requestConfirmation } = useFeedback();
  const answerQuestion = useAnswerQuestionMutation();
  const finishAttempt = useFinishAttemptMutation();
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const isLast = index === questions.length - 1;
  const isPlaying = attempt.status === 'playing';

  const handleLeave = useGuardedHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'End the drill?',
      message:
        mode === 'ranked'
          ? 'This stays today’s ranked attempt, with the points you have.'
          : undefined,
      confirmLabel: 'End it',
      cancelLabel: 'Keep playing',
      isDestructive: true,
    });
    if (isConfirmed) await finishAttempt();
  });
  usePreventRemove(isPlaying, handleLeave);

  useEffect(() => {
    if (!isPlaying) navigation.replace('DrillResult', { attemptId });
  }, [isPlaying, navigation, attemptId]);

  return (
    <ScrollScreen
      key={index}
      title={`Question ${index + 1} of ${questions.length}`}
      subtitle={mode === 'ranked' ? undefined : DRILL_MODE_LABELS[mode]}
      leading={{ icon: 'close', label: 'End the drill', onPress: handleLeave }}
      actions={
        <Text variant="lead" style={styles.score}>
          {score}
          <MetaText> pts</MetaText>
        </Text>
      }
      footer={
        <Button
          label={isLast ? 'See my score' : 'Next'}
          isDisabled={!answers[index]}
          onPress={isLast ? finishAttempt : () => setIndex(index + 1)}
        />
      }
    >
      <Row gap="xs" aria-hidden>
        {questions.map(({ id }, stepIndex) => (
          <View key={id} style={[styles.step, stepIndex <= index && styles.reachedStep]} />
        ))}
      </Row>
      {question && (
        <TimedQuestion
          question={question}
          answer={answers[index]}
          onAnswer={(answer) => answerQuestion(attemptId, index, answer)}
        />
      )}
    </ScrollScreen>
  );
}

export function DrillPlayScreen(props: Props): ReactNode {
  const query = useAttemptQuery(props.route.params.attemptId);
  return (
    <ScreenLoader title="Daily drill" query={query}>
      {(attempt) => <DrillPlay {...props} attempt={attempt} />}
    </ScreenLoader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  score: { flexShrink: 0, paddingRight: SPACING.md },
  step: { flex: 1, height: 6, borderRadius: RADIUS.round, backgroundColor: colors.divider },
  reachedStep: { backgroundColor: colors.textPrimary },
}));
