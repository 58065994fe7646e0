import type { SignalReport } from '@penside/contract';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { DetailLine } from '@/components/DetailLine';
import { Icon } from '@/components/Icon';
import { Divider, Row } from '@/components/Layout';
import { MetaText, Text } from '@/components/Text';
import { capitalizeText } from '@/domain/text';

export function ReportCard({ title, report }: { title: string; report: SignalReport }): ReactNode {
  return (
    <Card gap="md">
      <Row>
        <Icon name="shield-lock-outline" />
        <Text weight="semibold">{title}</Text>
      </Row>
      <DetailLine label="District" value={report.district} />
      <DetailLine label="Diagnosis" value={report.diagnosis} />
      <DetailLine label="Week" value={report.isoWeek} />
      <DetailLine label="Severity" value={capitalizeText(report.severity)} />
      <Divider />
      <MetaText>These four lines are the whole report. No tag, farm or name.</MetaText>
    </Card>
  );
}
