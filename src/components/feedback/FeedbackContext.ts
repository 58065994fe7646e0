import { createRequiredContext } from '@/services/createRequiredContext';

export type PressHandler = () => void | Promise<unknown>;

export interface DialogRequest {
  title: string;
  message?: string;
  /** Shown in red, such as the withdrawals that a deletion would hide. */
  warnings?: string[];
  /** Technical detail, shown small. */
  cause?: string;
  /** Without it, the dialog only informs. */
  confirmLabel?: string;
  alternativeLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type DialogChoice = 'confirm' | 'alternative' | 'cancel';

export interface Feedback {
  showSnackbar: (message: string, onUndo?: PressHandler) => void;
  showDialog: (request: DialogRequest) => Promise<DialogChoice>;
  requestConfirmation: (request: DialogRequest) => Promise<boolean>;
  showError: (error: unknown) => void;
  /** Hides the screens from screen readers until the returned function is called. */
  registerOverlay: () => () => void;
}

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackContext');
