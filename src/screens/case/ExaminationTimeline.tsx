import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Circle } from '@/components/Circle';
import { Column, Row } from '@/components/Layout';
import { PagedSection } from '@/components/Section';
import { MetaText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FieldHint } from '@/components/form/LabeledField';
import {
  type Examination,
  findLatestValue,
  formatHydration,
  getVitalChange,
  getVitalFlag,
  getVitalUnit,
  VITAL_NAMES,
  type VitalName,
} from '@/domain/examination';
import { capitalizeText } from '@/domain/text';
import { formatRelativeDateTime } from '@/domain/timeFormat';
import { formatMeasurement } from '@/domain/units';
import { useSettings } from '@/hooks/settings';
import type { Navigation } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/metrics';

import { ChangeText } from './ChangeText';

/** Temperature and weight are captioned with their unit. */
const VITAL_CAPTIONS: Partial<Record<VitalName, string>> = {
  hrBpm: 'heart',
  rrBpm: 'resp.',
  rumenPer2Min: 'rumen',
  bcs: 'BCS',
};

interface EntryProps {
  examination: Examination;
  earlierExaminations: Examination[];
}

function VitalFigure({
  name,
  examination,
  earlierExaminations,
}: EntryProps & { name: VitalName }): ReactNode {
  const styles = useStyles();
  const unit = getVitalUnit(name, useSettings());
  const value = examination[name];
  if (value === null) return null;

  const flag = getVitalFlag(name, value);
  const previousValue = findLatestValue(earlierExaminations, name);
  return (
    <Column style={styles.figure}>
      <Text variant="title" color={flag ? 'warning' : 'textPrimary'}>
        {formatMeasurement(value, unit)}
      </Text>
      <FieldHint>{VITAL_CAPTIONS[name] ?? unit}</FieldHint>
      {previousValue !== null && <ChangeText change={getVitalChange(value, previousValue, unit)} />}
      {flag && (
        <Text variant="caption" weight="semibold" color="warning">
          {flag}
        </Text>
      )}
    </Column>
  );
}

function TimelineEntry(props: EntryProps): ReactNode {
  const { id, caseId, at, hydration, notes } = props.examination;
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const format = useTimeFormat();
  return (
    <Touchable
      accessibilityHint="Edits the examination"
      onPress={() => navigation.navigate('ExaminationForm', { caseId, examinationId: id })}
    >
      <Row gap="md" align="stretch">
        <Column gap="xs" align="center" style={styles.rail}>
          <Circle size={10} color="textPrimary" />
          <View style={styles.line} />
        </Column>
        <Column fill>
          <Text weight="semibold">{capitalizeText(formatRelativeDateTime(at, format))}</Text>
          <Row gap="none" align="flex-start" wrap>
            {VITAL_NAMES.map((name) => (
              <VitalFigure key={name} name={name} {...props} />
            ))}
          </Row>
          {hydration && (
            <MetaText color={hydration === 'normal' ? 'textSecondary' : 'warning'}>
              {formatHydration(hydration)}
            </MetaText>
          )}
          {notes && <Text variant="meta">{notes}</Text>}
        </Column>
      </Row>
    </Touchable>
  );
}

/** examinations is oldest first; the timeline shows the newest first. */
export function ExaminationTimeline({ examinations }: { examinations: Examination[] }): ReactNode {
  return (
    <PagedSection
      title="Examinations"
      emptyMessage="Not examined yet."
      items={[...examinations.entries()].reverse()}
      renderItem={([index, examination]) => (
        <TimelineEntry
          key={examination.id}
          examination={examination}
          earlierExaminations={examinations.slice(0, index)}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { paddingTop: SPACING.sm },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  figure: { minWidth: '25%', paddingRight: SPACING.sm, paddingBottom: SPACING.xs },
}));
