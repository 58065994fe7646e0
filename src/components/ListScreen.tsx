import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Screen, type ScreenProps, useContentStyle } from './Screen';
import { SectionHeading } from './Section';

interface ListSection<Item> {
  title: string;
  color?: ColorName;
  data: readonly Item[];
}

interface Props<Item> extends Omit<ScreenProps, 'children'> {
  /** Sections with no data are left out. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  listHeader?: ReactElement;
  floatingButton?: ReactElement;
}

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>({
  sections,
  getKey,
  renderItem,
  emptyState,
  listHeader,
  floatingButton,
  ...props
}: Props<Item>): ReactNode {
  const contentStyle = useContentStyle();
  const filledSections = sections.filter(({ data }) => data.length > 0);
  return (
    <Screen {...props}>
      <SectionList
        windowSize={5}
        sections={filledSections.map((section) => ({ ...section, key: section.title }))}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        renderSectionHeader={({ section }) => (
          <SectionHeading
            title={section.title}
            detail={section.data.length}
            color={section.color}
          />
        )}
        renderSectionFooter={() => <View style={{ height: SPACING.md }} />}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={{ marginBottom: SPACING.md }}
        ListEmptyComponent={emptyState}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        tabIndex={0}
        contentContainerStyle={[
          contentStyle,
          floatingButton && { paddingBottom: FLOATING_BUTTON_CLEARANCE },
        ]}
      />
      {filledSections.length > 0 && floatingButton}
    </Screen>
  );
}
