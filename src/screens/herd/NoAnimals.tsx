import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Link } from '@/components/Link';
import type { Navigation } from '@/navigation/types';

export function NoAnimals(): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <EmptyState
      title="No animals yet"
      message="Start with an ear tag. Your records stay on this phone and work without a signal."
    >
      <Button
        label="Add animal"
        icon="plus"
        onPress={() => navigation.navigate('AnimalForm', {})}
      />
      <Button
        label="Import a herd list"
        variant="secondary"
        onPress={() => navigation.navigate('ImportHerd')}
      />
      <Link label="Restore a backup" align="center" onPress={() => navigation.navigate('Backup')} />
    </EmptyState>
  );
}
