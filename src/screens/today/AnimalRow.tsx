import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TagText } from '@/components/HighlightedText';
import { ListRow } from '@/components/ListRow';
import { MetaText } from '@/components/Text';
import type { AnimalSummary } from '@/domain/animal';
import type { Navigation } from '@/navigation/types';

/** Goes inside a Text. */
export function AnimalTitle({ tag, name }: Pick<AnimalSummary, 'tag' | 'name'>): ReactNode {
  return (
    <>
      <TagText text={tag} />
      {name && <MetaText> {name}</MetaText>}
    </>
  );
}

interface Props {
  animal: AnimalSummary;
  titleDetail?: ReactNode;
  subtitle?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function AnimalRow({ animal, ...props }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <ListRow
      title={<AnimalTitle {...animal} />}
      onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id })}
      {...props}
    />
  );
}
