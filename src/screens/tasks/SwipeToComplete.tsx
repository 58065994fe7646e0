import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/metrics';

const OPEN_DISTANCE = 112;
// The library's default of 2 takes over a gloved tap or a vertical scroll.
const SWIPE_START_DISTANCE = 14;

/** The only use of react-native-swipe-list-view. Every row also has a visible control. */
export function SwipeToComplete({
  onComplete,
  children,
}: {
  onComplete: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const rowRef = useRef<SwipeRow<unknown>>(null);

  function handleOpen(): void {
    rowRef.current?.closeRow();
    onComplete();
  }

  // The library's types omit `children`, and a spread is not checked for extra properties.
  const layers = {
    children: [
      <View key="behind" aria-hidden style={styles.behind}>
        <Icon name="check" color="background" />
        <Text weight="semibold" color="background">
          Done
        </Text>
      </View>,
      <View key="front" style={styles.front}>
        {children}
      </View>,
    ],
  };

  return (
    <SwipeRow
      ref={rowRef}
      leftOpenValue={OPEN_DISTANCE}
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      disableLeftSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      onRowOpen={handleOpen}
      style={styles.row}
      {...layers}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: -SPACING.lg },
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: 1,
    paddingLeft: SPACING.lg,
    backgroundColor: colors.success,
  },
  front: { paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
}));
