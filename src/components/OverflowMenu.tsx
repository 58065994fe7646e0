import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { type IconAction, IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useGuardedHandler } from './feedback/useGuardedHandler';
import { useOverlay } from './useOverlay';

interface MenuProps {
  actions: IconAction[];
  onSelect: (action: IconAction) => void;
  onDismiss: () => void;
}

/** The rows are not Paper's, which cut a label off after one line. */
function OpenMenu({ actions, onSelect, onDismiss }: MenuProps): ReactNode {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const top = useSafeAreaInsets().top + SIZE.control;
  useOverlay(onDismiss);

  return (
    <Menu
      visible
      anchor={{ x: width, y: top }}
      onDismiss={onDismiss}
      elevation={0}
      style={[styles.menu, { top }]}
      contentStyle={styles.content}
    >
      <View role="menu" style={{ maxWidth: width - SPACING.xl }}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            role="menuitem"
            aria-label={action.label}
            onPress={() => onSelect(action)}
          >
            <Row gap="md" style={styles.item}>
              <Icon name={action.icon} />
              <Text weight="medium">{action.label}</Text>
            </Row>
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}

/** The header's last button. Its menu opens in the top right corner. */
export function OverflowMenu({
  actions,
  isDisabled,
}: {
  actions: IconAction[];
  isDisabled?: boolean;
}): ReactNode {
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
        <OpenMenu actions={actions} onSelect={handleSelect} onDismiss={() => setIsOpen(false)} />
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
  item: { padding: SPACING.lg },
}));
