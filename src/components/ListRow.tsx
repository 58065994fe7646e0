import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { SIZE, SPACING } from '@/theme/metrics';

import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { MetaText, Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './feedback/FeedbackContext';

interface Props {
  title: ReactNode;
  /** On the title's line, so that the lines below keep the full width. */
  titleDetail?: ReactNode;
  subtitle?: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  titleDetail,
  subtitle,
  children,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const row = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column fill>
        <Row wrap justify="space-between">
          <Text weight="semibold">{title}</Text>
          {titleDetail}
        </Row>
        {subtitle ? <MetaText>{subtitle}</MetaText> : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

/** A row that opens another screen or starts a job. */
export function NavigationRow({
  icon,
  trailing,
  ...props
}: Props & { icon?: IconName }): ReactNode {
  return (
    <ListRow
      leading={
        icon && (
          <Circle>
            <Icon name={icon} />
          </Circle>
        )
      }
      trailing={
        <Row gap="xs">
          {trailing}
          <Icon name="chevron-right" color="textHint" />
        </Row>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
}));
