import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckCircle } from '@/components/CheckCircle';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MetaText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { HerdEntry } from '@/domain/herd/herd';
import type { HerdSection } from '@/domain/herd/sections';
import { formatInteger } from '@/domain/text';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SIZE, SPACING } from '@/theme/metrics';

import type { Selection } from './useSelection';

interface Props {
  section: HerdSection<HerdEntry>;
  isExpanded: boolean;
  /** Undefined while sections cannot be collapsed. */
  onToggle?: (sectionKey: string) => Promise<void>;
  selection?: Selection;
}

function formatSize({ entries, totalCount }: Props['section'], selectedCount: number): string {
  const shownCount = formatInteger(entries.length);
  if (selectedCount > 0) return `${formatInteger(selectedCount)} of ${shownCount} selected`;
  return entries.length === totalCount
    ? `${shownCount} head`
    : `${shownCount} of ${formatInteger(totalCount)}`;
}

export function HerdSectionHeader({ section, isExpanded, onToggle, selection }: Props): ReactNode {
  const styles = useStyles();
  const withdrawals = useHerdWithdrawals();
  const { title, entries } = section;
  const heldCount = entries.filter(({ id }) => withdrawals.get(id)?.withdrawal.isActive).length;
  const selectedCount = selection?.isActive
    ? entries.filter(({ id }) => selection.ids.has(id)).length
    : 0;
  const isSelected = selectedCount === entries.length;
  const heldText =
    heldCount > 0 && !selection?.isActive && `${formatInteger(heldCount)} in withdrawal`;
  const sizeText = formatSize(section, selectedCount);
  const label = [title, heldText, sizeText].filter(Boolean).join(', ');

  const content = (
    <Row fill wrap justify="space-between" style={styles.content}>
      <Text weight="semibold">{title}</Text>
      {section.kind !== 'mixed' && (
        <MetaText>
          {heldText && (
            <MetaText weight="semibold" color="error">
              {heldText}
            </MetaText>
          )}
          {heldText ? ` · ${sizeText}` : sizeText}
        </MetaText>
      )}
    </Row>
  );

  return (
    <Row gap="none" style={styles.header}>
      {onToggle && section.kind !== 'mixed' ? (
        <Touchable
          aria-label={label}
          aria-expanded={isExpanded}
          onPress={() => onToggle(section.key)}
          onLongPress={() => selection?.toggleEntries(entries)}
          style={styles.title}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
          {content}
        </Touchable>
      ) : (
        <Row accessible role="heading" aria-label={label} style={styles.title}>
          {content}
        </Row>
      )}
      {selection?.isActive && (
        <Touchable
          role="checkbox"
          aria-label={`Select ${title}`}
          aria-checked={isSelected}
          onPress={() => selection.toggleEntries(entries)}
          style={styles.checkbox}
        >
          <CheckCircle isChecked={isSelected} />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
  },
  content: { padding: SPACING.xs },
  checkbox: { paddingLeft: SPACING.sm },
}));
