import type { BoardDiagnosis } from '@penside/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Sparkline } from '@/components/charts/Sparkline';
import { formatInteger } from '@/domain/text';
import { getCurrentCount, getTrend, isWellAboveUsual } from '@/domain/trend';
import type { Navigation } from '@/navigation/types';
import { TONES } from '@/theme/colors';
import { SIZE } from '@/theme/metrics';

import { TREND_STYLES } from './trendStyles';

export function AlertMarker({ weeklyCounts }: Pick<BoardDiagnosis, 'weeklyCounts'>): ReactNode {
  return (
    isWellAboveUsual(weeklyCounts) && (
      <Row>
        <Pill tone="warning" label="Well above usual" />
      </Row>
    )
  );
}

export function DiagnosisRow({
  item: { diagnosis, weeklyCounts },
  district,
}: {
  item: BoardDiagnosis;
  district: string | null;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const trend = getTrend(weeklyCounts);
  const { label, icon, tone, lineColor } = TREND_STYLES[trend];
  const color = TONES[tone].content;
  const currentCount = formatInteger(getCurrentCount(weeklyCounts));
  return (
    <ListRow
      title={diagnosis}
      onPress={() => navigation.navigate('SignalDetail', { diagnosis, district })}
      trailing={
        <Row>
          <Sparkline counts={weeklyCounts} color={lineColor} />
          <Text
            variant="metric"
            align="right"

            aria-label={`${currentCount} this week`}
            style={{ minWidth: SIZE.chip }}
          >
            {currentCount}
          </Text>
        </Row>
      }
    >
      <Row gap="xs">
        <Icon name={icon} size={18} color={color} />
        <Text variant="meta" weight={trend === 'rising' ? 'semibold' : 'regular'} color={color}>
          {label}
        </Text>
      </Row>
      <AlertMarker weeklyCounts={weeklyCounts} />
    </ListRow>
  );
}
