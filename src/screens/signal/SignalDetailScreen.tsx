import type { Board, BoardDiagnosis } from '@penside/contract';
import type { ReactNode } from 'react';

import { Row } from '@/components/Layout';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Pill } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { MissingRecordScreen, ScreenLoader } from '@/components/ScreenLoader';
import { MetaText, Text } from '@/components/Text';
import { LineChart } from '@/components/charts/LineChart';
import { FieldHint } from '@/components/form/LabeledField';
import { findDiagnosisMonograph } from '@/domain/reference';
import { formatTrendSummary, getWeekProgress, getWeekStartDate } from '@/domain/signal';
import { formatInteger } from '@/domain/text';
import { parseCalendarDate } from '@/domain/time';
import { getCurrentCount, getTrend } from '@/domain/trend';
import { useReference } from '@/hooks/reference';
import { useBoardRefreshQuery, useCachedBoardQuery } from '@/hooks/signal';
import type { StackScreenProps } from '@/navigation/types';

import { BoardInfoButton } from './BoardInfoButton';
import { AlertMarker } from './DiagnosisRow';
import { SeverityMix } from './SeverityMix';
import { TREND_STYLES } from './trendStyles';
import { MonographButton } from '../reference/MonographButton';

const CHART_HEIGHT = 220;

function SignalDetail({
  item: { diagnosis, weeklyCounts, severityCounts },
  board,
}: {
  item: BoardDiagnosis;
  board: Board;
}): ReactNode {
  const monograph = findDiagnosisMonograph(useReference(), diagnosis);
  const { label, icon, tone, lineColor } = TREND_STYLES[getTrend(weeklyCounts)];
  const count = getCurrentCount(weeklyCounts);
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="display">
          {formatInteger(count)}
          <MetaText> {count === 1 ? 'report' : 'reports'} this week</MetaText>
        </Text>
        <Pill label={label} icon={icon} tone={tone} />
      </Row>
      <AlertMarker weeklyCounts={weeklyCounts} />
      <MetaText>{formatTrendSummary(weeklyCounts)}</MetaText>
      <LineChart
        summary={`Reports in each of the last eight weeks: ${weeklyCounts.join(', ')}`}
        height={CHART_HEIGHT}
        points={weeklyCounts.map((y, x) => ({ x, y, label: formatInteger(y) }))}
        ticks={board.weeks.map((isoWeek, x) => ({
          x,
          label: parseCalendarDate(getWeekStartDate(isoWeek)).toFormat('d LLL'),
        }))}
        yDomain={[0, Math.max(1, ...weeklyCounts)]}
        color={lineColor}
        isLastProvisional
      />
      <FieldHint>
        Dotted: this week is still in progress, at day {getWeekProgress(board).dayNumber} of 7.
      </FieldHint>
      {severityCounts && <SeverityMix counts={severityCounts} />}
      <MonographButton monograph={monograph} />
    </>
  );
}

export function SignalDetailScreen({
  route: { params },
}: StackScreenProps<'SignalDetail'>): ReactNode {
  const query = useCachedBoardQuery(params.district);
  const { isError, refetch } = useBoardRefreshQuery(params.district);
  const header = { title: params.diagnosis, subtitle: params.district ?? 'All districts' };

  return (
    <ScreenLoader {...header} query={query}>
      {({ board, fetchedAt }) => {
        const item = board.diagnoses.find(({ diagnosis }) => diagnosis === params.diagnosis);
        if (!item) return <MissingRecordScreen {...header} />;
        return (
          <ScrollScreen
            {...header}
            actions={<BoardInfoButton />}
            banner={isError && <OfflineBanner asOf={fetchedAt} onRetry={() => refetch()} />}
          >
            <SignalDetail item={item} board={board} />
          </ScrollScreen>
        );
      }}
    </ScreenLoader>
  );
}
