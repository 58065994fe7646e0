import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Link } from '@/components/Link';
import type { Navigation } from '@/navigation/types';

export function BcsGuideLink(): ReactNode {
  const navigation = useNavigation<Navigation>();
  return <Link label="Scoring guide" onPress={() => navigation.navigate('BcsGuide')} />;
}
