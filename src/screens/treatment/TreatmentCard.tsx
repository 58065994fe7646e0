import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { HoldLine } from '@/components/HoldLine';
import { Column, Row } from '@/components/Layout';
import { Link } from '@/components/Link';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { MetaText, Text } from '@/components/Text';
import { type Animal, isCulled } from '@/domain/animal';
import { capitalizeText, joinDetails } from '@/domain/text';
import { formatDateTime } from '@/domain/timeFormat';
import {
  formatCourseDose,
  formatDose,
  formatQuantity,
  formatRouteAndSite,
  type TrackedTreatment,
} from '@/domain/treatment';
import {
  getTreatmentHold,
  isHoldRestricting,
  type Product,
  PRODUCTS,
  type Withdrawal,
} from '@/domain/withdrawal';
import { describeTreatmentHold } from '@/domain/withdrawalText';
import { useRemoveCalvingMutation } from '@/hooks/treatments';
import type { Navigation } from '@/navigation/types';
import { useTimeFormat } from '@/services/NowContext';
import { SPACING } from '@/theme/metrics';

import { useStopCourse } from './useStopCourse';

interface Props {
  treatment: TrackedTreatment;
  animal: Animal;
  /** The animal's, across all of its treatments. */
  withdrawal: Withdrawal;
  isLatestOfCourse: boolean;
}

function Countdown({
  treatment,
  animal,
  withdrawal,
  product,
}: Props & { product: Product }): ReactNode {
  const format = useTimeFormat();
  const hold = getTreatmentHold(animal, treatment, product, format.now);
  const text = describeTreatmentHold(product, hold, withdrawal[product], format);
  return (
    <Column gap="sm">
      <HoldLine product={product} text={text} isRestricting={isHoldRestricting(hold)} />
      {hold.kind === 'timed' && (
        <ProgressBar
          label={`${capitalizeText(product)} withdrawal elapsed`}
          color="error"
          fraction={(format.now - treatment.givenAt) / (hold.clearAt - treatment.givenAt)}
        />
      )}
      {text.longerHold && (
        <MetaText weight="medium" color="error">
          {text.longerHold}
        </MetaText>
      )}
    </Column>
  );
}

export function TreatmentCard(props: Props): ReactNode {
  const { treatment, animal, isLatestOfCourse } = props;
  const { id, courseId, calvedAt } = treatment;
  const navigation = useNavigation<Navigation>();
  const format = useTimeFormat();
  const stopCourse = useStopCourse();
  const removeCalving = useRemoveCalvingMutation();
  const animalIds = [animal.id];
  const isCourseRunning = isLatestOfCourse && treatment.remainingDoseCount > 0 && !isCulled(animal);

  return (
    <Card>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="lead">{capitalizeText(treatment.drugName)}</Text>
          <Text variant="title">{formatQuantity(treatment)}</Text>
        </Row>
        <MetaText>
          {joinDetails([
            formatDose(treatment),
            formatRouteAndSite(treatment),
            formatDateTime(treatment.givenAt, format),
            formatCourseDose(treatment),
            treatment.lotNumber && `Lot ${treatment.lotNumber}`,
            treatment.givenBy && `By ${treatment.givenBy}`,
            calvedAt !== null && `Calved ${formatDateTime(calvedAt, format)}`,
          ])}
        </MetaText>
      </Column>
      {treatment.isExtralabel && (
        <Row>
          <Pill tone="warning" label="Extralabel" />
        </Row>
      )}
      {PRODUCTS.map((product) => (
        <Countdown key={product} product={product} {...props} />
      ))}
      <Row gap="lg" wrap style={{ marginBottom: -SPACING.md }}>
        <Link
          label={isCourseRunning ? 'Next dose' : 'Repeat'}
          onPress={() =>
            navigation.navigate('TreatmentForm', { animalIds, repeatedTreatmentId: id })
          }
        />
        {isCourseRunning && courseId && (
          <Link label="Stop course" onPress={() => stopCourse(courseId)} />
        )}
        {calvedAt !== null && <Link label="Remove calving" onPress={() => removeCalving([id])} />}
        <Link
          label="Edit"
          onPress={() => navigation.navigate('TreatmentForm', { animalIds, editedTreatmentId: id })}
        />
      </Row>
    </Card>
  );
}
