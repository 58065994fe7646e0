import { useFeedback } from '@/components/feedback/FeedbackContext';
import { formatCount } from '@/domain/text';
import { getWithdrawal } from '@/domain/withdrawal';
import { DIED_TEXT, formatRestrictions } from '@/domain/withdrawalText';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';
import { useTimeFormat } from '@/services/NowContext';

const DIALOG_TEXT = {
  culled: {
    message:
      'Culling does not end a withdrawal. A culled animal stays on the do-not-ship list until its times have passed.',
    confirmLabel: 'Cull anyway',
  },
  died: {
    message: 'The carcass may hold drug residues. Tell whoever collects it.',
    confirmLabel: 'Record the death',
  },
};

/** Lists every one of animalIds that must not ship, and resolves to whether to cull them. */
export function useCullConfirmation(): (
  animalIds: readonly string[],
  disposition: 'culled' | 'died',
) => Promise<boolean> {
  const { requestConfirmation } = useFeedback();
  const withdrawals = useHerdWithdrawals();
  const format = useTimeFormat();

  return async (animalIds, disposition) => {
    const warnings = animalIds.flatMap((animalId) => {
      const entry = withdrawals.get(animalId);
      if (!entry?.withdrawal.isActive) return [];
      if (disposition === 'died') return `${entry.animal.tag} is in withdrawal. ${DIED_TEXT}.`;
      // A cull ends a course, so the times are those that will apply afterwards.
      const withdrawal = getWithdrawal(
        { ...entry.animal, disposition },
        entry.treatments,
        format.now,
      );
      const restrictions = formatRestrictions(
        withdrawal.isActive ? withdrawal : entry.withdrawal,
        format,
      );
      const ending = withdrawal.isActive ? '' : ' Culling ends this wait.';
      return `${entry.animal.tag}: ${restrictions.reverse().join('. ')}.${ending}`;
    });
    if (warnings.length === 0) return true;
    return requestConfirmation({
      title: `${formatCount(warnings.length, 'animal')} must not ship`,
      ...DIALOG_TEXT[disposition],
      warnings,
      isDestructive: true,
    });
  };
}
