import { type ReactNode, useState } from 'react';

import { collapseWhitespace } from '@/domain/text';

import { TextField, type TextFieldProps } from './TextField';
import { Button } from '../Button';
import { SheetBody, SheetFrame } from '../Sheet';
import { useGuardedHandler } from '../feedback/useGuardedHandler';

interface PromptProps extends Pick<TextFieldProps, 'label' | 'hint' | 'placeholder' | 'maxLength'> {
  initialText: string;
  submitLabel: string;
  /** Returns the error to show for text, or null. */
  validateText: (text: string) => string | null;
  onSubmit: (text: string) => Promise<unknown>;
  /** Content under the field that follows the typed text. */
  renderPreview?: (text: string) => ReactNode;
}

function TextPrompt({
  initialText,
  submitLabel,
  validateText,
  onSubmit,
  renderPreview,
  ...field
}: PromptProps): ReactNode {
  const [value, setValue] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const text = collapseWhitespace(value);
  const error = validateText(text) ?? undefined;

  const handleSubmit = useGuardedHandler(async () => {
    setIsSubmitted(true);
    if (!error) await onSubmit(text);
  });

  return (
    <SheetBody footer={<Button label={submitLabel} onPress={handleSubmit} />}>
      <TextField
        {...field}
        value={value}
        onChange={setValue}
        error={isSubmitted ? error : undefined}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {renderPreview?.(text)}
    </SheetBody>
  );
}

/** A sheet that asks for one text value. */
export function TextPromptSheet({
  title,
  onDismiss,
  ...props
}: PromptProps & { title: string; onDismiss: () => void }): ReactNode {
  return (
    <SheetFrame title={title} onDismiss={onDismiss}>
      <TextPrompt {...props} />
    </SheetFrame>
  );
}
