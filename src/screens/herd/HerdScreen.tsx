import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/Screen';
import { ScreenLoader } from '@/components/ScreenLoader';
import { useHerdQuery } from '@/hooks/herd';
import type { TabScreenProps } from '@/navigation/types';

import { HerdBrowser } from './HerdBrowser';
import { NoAnimals } from './NoAnimals';

const HEADER = { title: 'Herd', leading: null };

export function HerdScreen(props: TabScreenProps<'Herd'>): ReactNode {
  const query = useHerdQuery();
  return (
    <ScreenLoader {...HEADER} query={query}>
      {(data) =>
        data.herd.entries.length > 0 ? (
          <HerdBrowser {...props} data={data} />
        ) : (
          <ScrollScreen {...HEADER}>
            <NoAnimals />
          </ScrollScreen>
        )
      }
    </ScreenLoader>
  );
}
