import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { OverflowMenu } from '@/components/OverflowMenu';
import type { ScreenProps } from '@/components/Screen';
import type { Herd } from '@/domain/herd/herd';
import { formatCount, formatInteger, joinDetails } from '@/domain/text';
import { useSaveSettingsMutation, useSettings } from '@/hooks/settings';
import type { Navigation } from '@/navigation/types';

import { RenamePenSheet } from './RenamePenSheet';
import type { HerdSearch } from './useHerdSearch';
import type { Selection } from './useSelection';

function formatHerdSize({ entries, pens, headCount }: Herd, resultCount: number): string {
  if (resultCount < entries.length)
    return `${formatInteger(resultCount)} of ${formatCount(entries.length, 'animal')}`;
  const culledCount = entries.length - headCount;
  return joinDetails([
    formatCount(headCount, 'animal'),
    formatCount(pens.filter((pen) => pen.headCount > 0).length, 'pen'),
    culledCount > 0 && `${formatInteger(culledCount)} culled`,
  ]);
}

/** The Herd screen's header while nothing is being selected. */
export function useBrowsingControls(
  selection: Selection,
  herd: Herd,
  search: HerdSearch,
  isCollapsible: boolean,
): Omit<ScreenProps, 'children'> {
  const navigation = useNavigation<Navigation>();
  const { collapsedSectionKeys } = useSettings();
  const saveSettings = useSaveSettingsMutation();
  const [isRenamingPen, setIsRenamingPen] = useState(false);
  const sectionKeys = search.sections.map(({ key }) => key);
  const areAllCollapsed = sectionKeys.every((key) => collapsedSectionKeys.includes(key));

  return {
    title: 'Herd',
    subtitle: formatHerdSize(herd, search.resultCount),
    leading: null,
    actions: (
      <>
        {isCollapsible && (
          <IconButton
            icon={areAllCollapsed ? 'unfold-more-horizontal' : 'unfold-less-horizontal'}
            label={areAllCollapsed ? 'Expand all pens' : 'Collapse all pens'}
            onPress={() =>
              saveSettings({ collapsedSectionKeys: areAllCollapsed ? [] : sectionKeys })
            }
          />
        )}
        <OverflowMenu
          actions={[
            {
              icon: 'checkbox-multiple-marked-circle-outline',
              label: 'Select animals',
              onPress: () => selection.toggleEntries([]),
            },
            {
              icon: 'pencil-outline',
              label: 'Rename or merge a pen',
              onPress: () => setIsRenamingPen(true),
            },
            {
              icon: 'file-import-outline',
              label: 'Import a herd list',
              onPress: () => navigation.navigate('ImportHerd'),
            },
          ]}
        />
        {isRenamingPen && <RenamePenSheet herd={herd} onDismiss={() => setIsRenamingPen(false)} />}
      </>
    ),
  };
}
