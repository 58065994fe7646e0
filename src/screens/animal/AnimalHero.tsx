import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { EarTag } from '@/components/EarTag';
import { Column, Row } from '@/components/Layout';
import { StatusPill } from '@/components/StatusPill';
import { MetaText, Text } from '@/components/Text';
import { FieldHint } from '@/components/form/LabeledField';
import { useIsNarrow } from '@/components/useIsNarrow';
import { formatAge, type MeasuredAnimal, type Measurement, SEX_LABELS } from '@/domain/animal';
import type { AnimalStatus } from '@/domain/animalStatus';
import { joinDetails } from '@/domain/text';
import { getLocalDate } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { type DisplayUnit, formatMeasurement } from '@/domain/units';
import { useSettings } from '@/hooks/settings';
import { useTimeFormat, useToday } from '@/services/NowContext';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

const MAX_DRAWN_TAG_LENGTH = 7;

function Figure({
  measurement,
  unit,
  label,
}: {
  measurement: Measurement | null;
  unit: DisplayUnit;
  label: string;
}): ReactNode {
  const format = useTimeFormat();
  if (!measurement) return null;
  return (
    <Column accessible>
      <Text variant="metric">
        {formatMeasurement(measurement.value, unit)}
        <MetaText> {label}</MetaText>
      </Text>
      <FieldHint>{formatDate(getLocalDate(measurement.at), format)}</FieldHint>
    </Column>
  );
}

export function AnimalHero({
  animal,
  status,
}: {
  animal: MeasuredAnimal;
  status: AnimalStatus;
}): ReactNode {
  const styles = useStyles();
  const { photoStore } = useServices();
  const { weightUnit } = useSettings();
  const today = useToday();
  const isNarrow = useIsNarrow();
  // An Android cloud backup restores the records without the photos.
  const [missingFileName, setMissingFileName] = useState<string | null>(null);
  const { tag, name } = animal;
  const photoFileName = animal.photoFileName === missingFileName ? null : animal.photoFileName;
  const drawnTag = tag.length > MAX_DRAWN_TAG_LENGTH ? `…${tag.slice(-5)}` : tag;

  return (
    <>
      {photoFileName && (
        <View style={styles.photo}>
          <Image
            source={photoStore.getUri(photoFileName)}
            accessible
            accessibilityLabel={`Photo of ${tag}`}
            onError={() => setMissingFileName(photoFileName)}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.band}>
            <Text variant="title" color="onFill">
              {name ?? tag}
            </Text>
          </View>
        </View>
      )}
      <Card tone="neutral">
        <Row gap="lg">
          {!photoFileName && <EarTag size={isNarrow ? 64 : 96} label={drawnTag} />}
          <Column fill gap="xs">
            <Row wrap justify="space-between">
              {name && !photoFileName && <Text variant="title">{name}</Text>}
              <StatusPill status={status} disposition={animal.disposition} />
            </Row>
            <MetaText>
              {joinDetails([animal.breed, SEX_LABELS[animal.sex], formatAge(animal, today)])}
            </MetaText>
            <Row gap="lg" wrap>
              <Figure measurement={animal.latestWeight} unit={weightUnit} label={weightUnit} />
              <Figure measurement={animal.latestBcs} unit="of 5" label="BCS" />
            </Row>
            {animal.eid && <FieldHint>EID {animal.eid}</FieldHint>}
          </Column>
        </Row>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    aspectRatio: 4 / 3,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  band: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.photoBand,
  },
}));
