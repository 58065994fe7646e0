import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';

/** The phone reports no progress while it lays out a PDF, so the button shows that it is working. */
export function SharePdfButton({
  onPress,
  isDisabled,
}: {
  onPress: () => Promise<void>;
  isDisabled?: boolean;
}): ReactNode {
  const [isPending, setIsPending] = useState(false);

  function handlePress(): Promise<void> {
    setIsPending(true);
    return onPress().finally(() => setIsPending(false));
  }

  return (
    <Button
      label={isPending ? 'Making the PDF…' : 'Share as PDF'}
      icon="share-variant-outline"
      isDisabled={isPending || isDisabled}
      onPress={handlePress}
    />
  );
}
