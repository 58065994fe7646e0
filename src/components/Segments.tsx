import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

export interface SegmentsProps<Value> {
  label: string;
  options: readonly Value[];
  getLabel: (option: NoInfer<Value>) => string;
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void | Promise<unknown>;
}

export function Segments<Value>({
  label,
  options,
  getLabel,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const variant = useIsNarrow() ? 'meta' : 'body';
  return (
    <Row role="radiogroup" aria-label={label} gap="none" wrap style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={getLabel(option)}
            role="radio"
            aria-label={getLabel(option)}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={variant}
              weight="medium"
              align="center"
              color={isSelected ? 'background' : 'textPrimary'}
            >
              {getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: SPACING.xs, borderRadius: SIZE.control / 2, backgroundColor: colors.surface },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.round },
  selected: { backgroundColor: colors.textPrimary },
}));
