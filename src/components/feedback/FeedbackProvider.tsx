import { type ReactNode, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { UserError } from '@/domain/errors';

import { ChoiceDialog } from './ChoiceDialog';
import {
  type DialogChoice,
  type DialogRequest,
  type Feedback,
  FeedbackContext,
  type PressHandler,
} from './FeedbackContext';
import { UndoSnackbar } from './UndoSnackbar';

interface OpenDialog {
  request: DialogRequest;
  resolve: (choice: DialogChoice) => void;
}

interface OpenSnackbar {
  key: number;
  message: string;
  onUndo?: PressHandler;
}

function describeError(error: unknown): DialogRequest {
  const title = 'That didn’t work';
  if (error instanceof UserError) return { title, message: error.message };
  return {
    title,
    message: 'Nothing was saved or changed. Check that the phone has free storage, then try again.',
    cause: String(error),
  };
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogQueue, setDialogQueue] = useState<OpenDialog[]>([]);
  const [snackbar, setSnackbar] = useState<OpenSnackbar | null>(null);
  const [overlayCount, setOverlayCount] = useState(0);
  const [dialog] = dialogQueue;

  const feedback = useMemo((): Feedback => {
    const showDialog: Feedback['showDialog'] = (request) => {
      Keyboard.dismiss();
      return new Promise((resolve) => setDialogQueue((queue) => [...queue, { request, resolve }]));
    };
    return {
      showDialog,
      requestConfirmation: async (request) => (await showDialog(request)) === 'confirm',
      showError: (error) => void showDialog(describeError(error)),
      showSnackbar: (message, onUndo) => {
        AccessibilityInfo.announceForAccessibility(message);
        setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message, onUndo }));
      },
      registerOverlay: () => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
      },
    };
  }, []);

  function handleChoice(choice: DialogChoice): void {
    setDialogQueue((queue) => queue.filter((other) => other !== dialog));
    dialog?.resolve(choice);
  }

  return (
    <FeedbackContext value={feedback}>
      {/* Sheets and menus render in this host, so that their controls can read the context. */}
      <Portal.Host>
        <View
          collapsable={false}
          aria-hidden={overlayCount > 0 || dialog !== undefined}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </Portal.Host>
      {snackbar && (
        <UndoSnackbar
          key={snackbar.key}
          message={snackbar.message}
          onUndo={snackbar.onUndo}
          onDismiss={() => setSnackbar(null)}
        />
      )}
      {dialog && <ChoiceDialog request={dialog.request} onChoose={handleChoice} />}
    </FeedbackContext>
  );
}
