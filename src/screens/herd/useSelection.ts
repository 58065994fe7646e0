import { useCallback, useMemo, useState } from 'react';

export interface Selection {
  isActive: boolean;
  ids: ReadonlySet<string>;
  /** Starts selecting if needed. Deselects entries when all are selected, and selects them otherwise. */
  toggleEntries: (entries: readonly { id: string }[]) => void;
  stopSelecting: () => void;
}

const NO_IDS = new Set<string>();

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const toggleEntries = useCallback<Selection['toggleEntries']>((entries) => {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      const areAllSelected = entries.every(({ id }) => nextIds.has(id));
      for (const { id } of entries) {
        if (areAllSelected) nextIds.delete(id);
        else nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  return useMemo(
    () => ({
      isActive: ids !== null,
      ids: ids ?? NO_IDS,
      toggleEntries,
      stopSelecting: () => setIds(null),
    }),
    [ids, toggleEntries],
  );
}
