import type { Monograph } from '@penside/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import type { Navigation } from '@/navigation/types';

export function MonographButton({
  monograph,
  isCompact,
}: {
  monograph: Monograph | null;
  isCompact?: boolean;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    monograph && (
      <Button
        label="Read monograph"
        icon="book-open-page-variant-outline"
        variant="secondary"
        isCompact={isCompact}
        onPress={() => navigation.push('Monograph', { monographId: monograph.id })}
      />
    )
  );
}
