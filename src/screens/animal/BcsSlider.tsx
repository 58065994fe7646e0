import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { MetaText, Text } from '@/components/Text';
import { FieldHint } from '@/components/form/LabeledField';
import type { FieldBinding } from '@/components/form/useValidatedForm';
import { BCS_RANGE } from '@/domain/animal';
import { formatBcs } from '@/domain/units';
import { useTheme } from '@/theme/ThemeContext';
import { SIZE } from '@/theme/metrics';

import { BcsGuideLink } from '../reference/BcsGuideLink';

const LABEL = 'Body condition score';
const UNSCORED_POSITION = 3;

/** The slider has no empty state, so the score stays null until it is touched. */
export function BcsSlider({ value, onChange }: FieldBinding<number | null>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column>
      <Row gap="none" style={styles.control}>
        <Column fill>
          <MetaText weight="medium">{LABEL}</MetaText>
        </Column>
        {value === null ? (
          <Text color="textHint">Not scored</Text>
        ) : (
          <Text variant="metric">{formatBcs(value)}</Text>
        )}
        {value !== null && (
          <IconButton icon="close" label="Clear score" onPress={() => onChange(null)} />
        )}
      </Row>
      <Slider
        accessibilityLabel={LABEL}
        aria-valuenow={value ?? UNSCORED_POSITION}
        minimumValue={BCS_RANGE.min}
        maximumValue={BCS_RANGE.max}
        step={BCS_RANGE.step}
        value={value ?? UNSCORED_POSITION}
        onValueChange={onChange}
        onSlidingComplete={onChange}
        tapToSeek
        thumbSize={32}
        thumbTintColor={value === null ? colors.outline : colors.textPrimary}
        minimumTrackTintColor={value === null ? colors.divider : colors.textPrimary}
        maximumTrackTintColor={colors.divider}
        style={styles.control}
      />
      <Row justify="space-between">
        <FieldHint>1 Thin</FieldHint>
        <BcsGuideLink />
        <FieldHint>5 Fat</FieldHint>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ control: { minHeight: SIZE.touchTarget } });
