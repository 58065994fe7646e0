import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import type { DialogChoice, DialogRequest } from './FeedbackContext';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

interface Props {
  request: DialogRequest;
  onChoose: (choice: DialogChoice) => void;
}

export function ChoiceDialog({ request, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // On iOS, Paper would resolve a percentage against the dialog's own content.
  const maxHeight = useSafeAreaFrame().height - top - bottom - 2 * SPACING.xl;
  const { title, message, warnings = [], cause, confirmLabel, alternativeLabel } = request;
  return (
    <Dialog visible onDismiss={() => onChoose('cancel')} style={[styles.dialog, { maxHeight }]}>
      <Column role="dialog" aria-label={title} style={styles.body}>
        <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message && <Text color="textSecondary">{message}</Text>}
          {warnings.length > 0 && (
            <Notice tone="error">
              {warnings.map((warning) => (
                <Text key={warning} variant="meta">
                  {warning}
                </Text>
              ))}
            </Notice>
          )}
          {cause && (
            <Text variant="caption" color="textHint">
              {cause}
            </Text>
          )}
        </ScrollView>
        <Column gap="sm" style={styles.actions}>
          {alternativeLabel && (
            <Button label={alternativeLabel} onPress={() => onChoose('alternative')} />
          )}
          {confirmLabel && (
            <Button
              label={confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => onChoose('confirm')}
            />
          )}
          <Button
            label={request.cancelLabel ?? (confirmLabel ? 'Cancel' : 'OK')}
            variant="secondary"
            onPress={() => onChoose('cancel')}
          />
        </Column>
      </Column>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    marginHorizontal: SPACING.lg,
    marginVertical: 0,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.overlay,
  },
  body: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  actions: { padding: SPACING.xl, paddingTop: SPACING.lg },
}));
