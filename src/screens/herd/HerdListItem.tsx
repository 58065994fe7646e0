import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckCircle } from '@/components/CheckCircle';
import { Circle } from '@/components/Circle';
import { EarTag } from '@/components/EarTag';
import { HighlightedText, TagText } from '@/components/HighlightedText';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { StatusPill } from '@/components/StatusPill';
import { MetaText } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isCulled } from '@/domain/animal';
import { type AnimalStatus, getAnimalStatus, getStatusLabel } from '@/domain/animalStatus';
import type { HerdEntry } from '@/domain/herd/herd';
import type { HerdQuery } from '@/domain/herd/query';
import { capitalizeText, formatCount, joinDetails } from '@/domain/text';
import type { Withdrawal } from '@/domain/withdrawal';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SIZE, SPACING } from '@/theme/metrics';

const MAX_TAG_LENGTH_BESIDE_PILLS = 8;

interface Props {
  entry: HerdEntry;
  query: HerdQuery;
  openCaseCount: number;
  withdrawal: Withdrawal | undefined;
  showsPen: boolean;
  isNarrow: boolean;
  /** Undefined outside selection. */
  isSelected?: boolean;
  onPress: (entry: HerdEntry) => void;
  onLongPress?: (entry: HerdEntry) => void;
}

/** Beside the "Active withdrawal" pill the marker names the products, so as not to repeat it. */
function getMarkerLabel(status: AnimalStatus, withdrawal: Withdrawal | undefined): string | null {
  if (!withdrawal?.isActive) return withdrawal?.milkNotices.length ? 'No milk time' : null;
  return status === 'withdrawal'
    ? capitalizeText(withdrawal.heldProducts.join(' + '))
    : 'Withdrawal';
}

/** Whether the query matches an EID that the row would not otherwise show. */
function matchesHiddenEid({ eid, tagSearchKey }: HerdEntry, { words }: HerdQuery): boolean {
  return (
    eid !== tagSearchKey &&
    words.some(({ key, isLongNumber }) => isLongNumber && eid?.includes(key))
  );
}

function Thumbnail({ photoFileName }: Pick<HerdEntry, 'photoFileName'>): ReactNode {
  const { photoStore } = useServices();
  return (
    <Circle>
      <EarTag size={24} color="outline" />
      {photoFileName && (
        <Image
          source={photoStore.getUri(photoFileName)}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Circle>
  );
}

export const HerdListItem = memo(function HerdListItem(props: Props): ReactNode {
  const { entry, query, openCaseCount, withdrawal, isSelected, onPress, onLongPress } = props;
  const styles = useStyles();
  const isInWithdrawal = withdrawal?.isActive ?? false;
  const status = getAnimalStatus({
    ...entry,
    isCulled: isCulled(entry),
    openCaseCount,
    isInWithdrawal,
  });
  const marker = getMarkerLabel(status, withdrawal);
  const details = [entry.name, entry.breed, props.showsPen && entry.penGroup];
  const label = [
    entry.tag,
    ...details,
    getStatusLabel(status, entry.disposition),
    marker,
    openCaseCount > 0 && formatCount(openCaseCount, 'open case'),
  ];

  const hasWidePills = status !== 'healthy' || marker !== null;
  const hasLongTag = entry.tag.length > MAX_TAG_LENGTH_BESIDE_PILLS;
  const isStacked = hasWidePills ? props.isNarrow || hasLongTag : props.isNarrow && hasLongTag;
  const statusPill = <StatusPill status={status} disposition={entry.disposition} />;
  const markers = (openCaseCount > 0 || marker) && (
    <Row gap="xs">
      {openCaseCount > 0 && <Pill tone="solid" icon="stethoscope" label={String(openCaseCount)} />}
      {marker && <Pill tone={isInWithdrawal ? 'withdrawal' : 'warning'} label={marker} />}
    </Row>
  );

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(entry)}
      onLongPress={onLongPress && (() => onLongPress(entry))}
      style={styles.row}
    >
      {isSelected === undefined ? (
        <Thumbnail photoFileName={entry.photoFileName} />
      ) : (
        <CheckCircle isChecked={isSelected} size={SIZE.touchTarget} />
      )}
      <Column fill>
        <TagText text={entry.tag} query={query} />
        {details.some(Boolean) && (
          <MetaText numberOfLines={2}>
            <HighlightedText text={joinDetails(details)} query={query} />
          </MetaText>
        )}
        {matchesHiddenEid(entry, query) && (
          <MetaText>
            EID <HighlightedText text={entry.eid ?? ''} query={query} />
          </MetaText>
        )}
        {isStacked && (
          <Row gap="xs" wrap style={styles.stackedPills}>
            {statusPill}
            {markers}
          </Row>
        )}
      </Column>
      {!isStacked && (
        <Column gap="xs" align="flex-end">
          {statusPill}
          {markers}
        </Column>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  stackedPills: { marginTop: SPACING.xs, rowGap: SPACING.xs },
}));
