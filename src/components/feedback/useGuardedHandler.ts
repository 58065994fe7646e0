import { useRef } from 'react';

import { useFeedback } from './FeedbackContext';

/**
 * Every control runs its handler through this hook. While an async handler is pending, further
 * calls are ignored, so a double tap saves once. A rejection is shown to the user.
 */
export function useGuardedHandler<Args extends unknown[]>(
  handler: (...args: Args) => void | Promise<unknown>,
): (...args: Args) => void {
  const { showError } = useFeedback();
  const isPendingRef = useRef(false);

  return (...args) => {
    if (isPendingRef.current) return;
    const result = handler(...args);
    if (!result) return;
    isPendingRef.current = true;
    void result.catch(showError).finally(() => {
      isPendingRef.current = false;
    });
  };
}
