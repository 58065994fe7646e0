import { type ReactNode, useState } from 'react';
import { RefreshControl } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { formatWeekProgress } from '@/domain/signal';
import { useSettings } from '@/hooks/settings';
import { useBoardRefreshQuery, useCachedBoardQuery } from '@/hooks/signal';
import { useTimeFormat } from '@/services/NowContext';
import { useTheme } from '@/theme/ThemeContext';

import { BoardInfoButton } from './BoardInfoButton';
import { BoardList } from './BoardList';
import { ContributionCard } from './ContributionCard';
import { DistrictSheet } from './DistrictSheet';

export function SignalBoardScreen(): ReactNode {
  const { colors } = useTheme();
  const settings = useSettings();
  const format = useTimeFormat();
  const [prefersOwnDistrict, setPrefersOwnDistrict] = useState(false);
  const [isEditingDistrict, setIsEditingDistrict] = useState(false);
  // The district goes into a request only after the user has chosen this view.
  const district = prefersOwnDistrict && settings.district !== '' ? settings.district : null;
  const cachedBoard = useCachedBoardQuery(district).data;
  const { isError, isFetching, isFetched, refetch } = useBoardRefreshQuery(district);

  function changeView(isOwnDistrict: boolean): void {
    setPrefersOwnDistrict(isOwnDistrict);
    if (isOwnDistrict && settings.district === '') setIsEditingDistrict(true);
  }

  return (
    <ScrollScreen
      title="Signal board"
      subtitle={cachedBoard ? formatWeekProgress(cachedBoard.board, format) : undefined}
      actions={<BoardInfoButton />}
      banner={
        isError &&
        cachedBoard && <OfflineBanner asOf={cachedBoard.fetchedAt} onRetry={() => refetch()} />
      }
      refreshControl={
        <RefreshControl
          refreshing={isFetching && isFetched}
          onRefresh={() => void refetch()}
          tintColor={colors.textPrimary}
        />
      }
    >
      <ContributionCard onEditDistrict={() => setIsEditingDistrict(true)} />
      <Segments
        label="Area"
        options={[false, true]}
        getLabel={(isOwnDistrict) => (isOwnDistrict ? 'My district' : 'All districts')}
        value={district !== null}
        onChange={changeView}
      />
      <BoardList
        board={cachedBoard?.board}
        district={district}
        hasFailed={isError}
        onRetry={() => refetch()}
      />
      {isEditingDistrict && <DistrictSheet onDismiss={() => setIsEditingDistrict(false)} />}
    </ScrollScreen>
  );
}
