import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { Circle } from './Circle';
import { Column, Row } from './Layout';
import { MetaText, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void | Promise<unknown>;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({ label, description, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row gap="md">
        <Column fill>
          <Text weight="semibold">{label}</Text>
          {description && <MetaText>{description}</MetaText>}
        </Column>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Circle size={SPACING.xl} color="background" />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: SIZE.control,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.textPrimary },
}));
