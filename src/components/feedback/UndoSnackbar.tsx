import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import type { PressHandler } from './FeedbackContext';
import { Row } from '../Layout';
import { Link } from '../Link';
import { useFooterClearance } from '../ScreenFooter';
import { Text } from '../Text';
import { useKeyboardHeight } from '../useKeyboardHeight';

interface Props {
  message: string;
  onUndo?: PressHandler;
  onDismiss: () => void;
}

export function UndoSnackbar({ message, onUndo, onDismiss }: Props): ReactNode {
  const bottom = useFooterClearance() + useKeyboardHeight();

  async function handleUndo(): Promise<void> {
    onDismiss();
    await onUndo?.();
  }

  return (
    <Snackbar
      visible
      onDismiss={onDismiss}
      duration={onUndo ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      elevation={0}
      // A message with no action must not block the controls under it.
      pointerEvents={onUndo ? 'auto' : 'none'}
      wrapperStyle={{ bottom }}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <Row justify="space-between" style={styles.row}>
        <Text variant="meta" weight="medium" color="background">
          {message}
        </Text>
        {onUndo && <Link label="Undo" color="background" onPress={handleUndo} />}
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADIUS.input, marginHorizontal: SPACING.lg },
  content: { marginVertical: SPACING.xs },
  row: { minHeight: SIZE.touchTarget },
});
