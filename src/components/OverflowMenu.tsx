import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { getTextStyle } from '@/theme/typography';

import { Icon } from './Icon';
import { type IconAction, IconButton } from './IconButton';
import { useGuardedHandler } from './feedback/useGuardedHandler';

/** The header's last button. Its menu opens in the top right corner. */
export function OverflowMenu({
  actions,
  isDisabled,
}: {
  actions: IconAction[];
  isDisabled?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const top = useSafeAreaInsets().top + SIZE.control;
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = useGuardedHandler((action: IconAction) => {
    setIsOpen(false);
    return action.onPress();
  });

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="More options"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          visible
          anchor={{ x: width, y: top }}
          onDismiss={() => setIsOpen(false)}
          elevation={0}
          style={[styles.menu, { top }]}
          contentStyle={styles.content}
        >
          <View role="menu">
            {actions.map((action) => (
              <Menu.Item
                key={action.label}
                title={action.label}
                accessibilityLabel={action.label}
                leadingIcon={() => <Icon name={action.icon} />}
                onPress={() => handleSelect(action)}
                style={styles.item}
                titleStyle={getTextStyle('body', 'medium')}
              />
            ))}
          </View>
        </Menu>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { left: 'auto', right: SPACING.sm },
  content: {
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.overlay,
  },
  item: { height: SIZE.control },
}));
