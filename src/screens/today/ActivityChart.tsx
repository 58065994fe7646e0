import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Circle } from '@/components/Circle';
import { Column, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { MetaText, Text } from '@/components/Text';
import { BarChart } from '@/components/charts/BarChart';
import type { DayActivity } from '@/domain/caseActivity';
import { sumNumbers } from '@/domain/decimal';
import { parseCalendarDate } from '@/domain/time';

const SERIES = [
  { field: 'openedCount', label: 'Opened', color: 'textPrimary' },
  { field: 'resolvedCount', label: 'Resolved', color: 'outline' },
] as const;

function formatWeekday({ date }: DayActivity): string {
  return parseCalendarDate(date).toFormat('ccc');
}

export function ActivityChart({ days }: { days: DayActivity[] }): ReactNode {
  const daySummaries = days.map(
    (day) => `${formatWeekday(day)} ${day.openedCount} and ${day.resolvedCount}`,
  );
  return (
    <Section title="Last seven days">
      <Card>
        <Row gap="xl">
          {SERIES.map(({ field, label, color }) => (
            <Column key={field} accessible>
              <Text variant="metric">{sumNumbers(days.map((day) => day[field]))}</Text>
              <Row>
                <Circle size={10} color={color} />
                <MetaText>{label}</MetaText>
              </Row>
            </Column>
          ))}
        </Row>
        <BarChart
          summary={`Cases opened and resolved: ${daySummaries.join(', ')}`}
          groups={days.map((day) => ({
            label: formatWeekday(day),
            bars: SERIES.map(({ field, color }) => ({ value: day[field], color })),
          }))}
        />
      </Card>
    </Section>
  );
}
