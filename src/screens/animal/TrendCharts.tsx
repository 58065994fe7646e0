import { scaleTime } from 'd3-scale';
import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { MetaText } from '@/components/Text';
import { LineChart } from '@/components/charts/LineChart';
import { type Examination, getVitalUnit, VITALS } from '@/domain/examination';
import { formatCount } from '@/domain/text';
import { DAY_MS, getLocalDate, getLocalDateTime } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { formatMeasurement } from '@/domain/units';
import { useSettings } from '@/hooks/settings';
import { useTimeFormat } from '@/services/NowContext';

const CHART_HEIGHT = 132;
const MAX_DAY_AXIS_SPAN_MS = 180 * DAY_MS;

/** The axis starts this far below the lowest stored value, so that a small change looks small. */
const DOMAIN_MARGINS = { weightKg: 40, bcs: 0.75 };

/** The examination dates over a short span, and months over a long one. */
function getTimeTicks(instants: number[]): { x: number; label: string }[] {
  const [startAt, endAt] = [Math.min(...instants), Math.max(...instants)];
  if (endAt - startAt <= MAX_DAY_AXIS_SPAN_MS)
    return instants.map((x) => ({ x, label: getLocalDateTime(x).toFormat('d LLL') }));
  return scaleTime()
    .domain([startAt, endAt])
    .ticks(4)
    .map(Number)
    .map((x) => ({ x, label: getLocalDateTime(x).toFormat('LLL ’yy') }));
}

function TrendChart({
  vitalName,
  examinations,
}: {
  vitalName: 'weightKg' | 'bcs';
  examinations: Examination[];
}): ReactNode {
  const format = useTimeFormat();
  const unit = getVitalUnit(vitalName, useSettings());
  const { label } = VITALS[vitalName];
  const title = vitalName === 'bcs' ? label : `${label}, ${unit}`;
  const points = examinations.flatMap((examination) => {
    const value = examination[vitalName];
    return value === null
      ? []
      : { x: examination.at, y: value, label: formatMeasurement(value, unit) };
  });

  if (points.length === 0) {
    return (
      <Section title={title}>
        <MetaText>The chart starts with the first examination that records it.</MetaText>
      </Section>
    );
  }
  const values = points.map(({ y }) => y);
  const endPoints = points.filter((_point, index) => index === 0 || index === points.length - 1);
  const range = endPoints
    .map((point) => `${point.label} ${unit} on ${formatDate(getLocalDate(point.x), format)}`)
    .join(' to ');
  return (
    <Section title={title}>
      <LineChart
        summary={`${label} chart, ${formatCount(points.length, 'examination')}: ${range}`}
        height={CHART_HEIGHT}
        points={points}
        ticks={getTimeTicks(points.map(({ x }) => x))}
        yDomain={[Math.min(...values) - DOMAIN_MARGINS[vitalName], Math.max(...values)]}
      />
    </Section>
  );
}

export function TrendCharts({ examinations }: { examinations: Examination[] }): ReactNode {
  return (
    <>
      <TrendChart vitalName="weightKg" examinations={examinations} />
      <TrendChart vitalName="bcs" examinations={examinations} />
    </>
  );
}
