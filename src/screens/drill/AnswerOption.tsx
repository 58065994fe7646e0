import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Circle } from '@/components/Circle';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

const VERDICT_STYLES = {
  right: { border: 'success', fill: 'successContainer', icon: 'check' },
  wrong: { border: 'error', fill: 'errorContainer', icon: 'close' },
} as const;

interface Props {
  index: number;
  text: string;
  verdict: keyof typeof VERDICT_STYLES | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function AnswerOption({ index, text, verdict, isDisabled, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const verdictStyle = verdict && VERDICT_STYLES[verdict];
  return (
    <Touchable
      aria-label={verdict ? `${text}, ${verdict}` : text}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        {
          borderColor: colors[verdictStyle?.border ?? 'outline'],
          backgroundColor: colors[verdictStyle?.fill ?? 'background'],
        },
      ]}
    >
      <Row gap="md">
        <Circle size={36} color={verdictStyle?.border}>
          {verdictStyle ? (
            <Icon name={verdictStyle.icon} color="background" />
          ) : (
            <Text weight="semibold" allowFontScaling={false}>
              {'ABCD'[index]}
            </Text>
          )}
        </Circle>
        <Column fill>
          <Text weight="medium">{text}</Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZE.roundButton,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
