import type { CaseSystem } from '@penside/contract';
import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';

const SYSTEM_ICONS: Record<Exclude<CaseSystem, 'lameness'>, IconName> = {
  respiratory: 'lungs',
  digestive: 'stomach',
  reproductive: 'gender-female',
  mastitis: 'water',
  metabolic: 'flask',
  parasitic: 'bug',
  other: 'bandage',
};

// The icon font has no cloven hoof.
const HOOF_PATH =
  'M10 3C6 5 3.5 12 3.5 17.5 3.5 20 5 21 7.5 21S11 20 11 17.5V4c0-.8-.4-1.2-1-1zM14 3c4 2 6.5 9 6.5 14.5 0 2.5-1.5 3.5-4 3.5S13 20 13 17.5V4c0-.8.4-1.2 1-1z';

export function BodySystemIcon({
  system,
  size = 24,
}: {
  system: CaseSystem;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  if (system !== 'lameness') return <Icon name={SYSTEM_ICONS[system]} size={size} />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={HOOF_PATH} fill={colors.textPrimary} />
    </Svg>
  );
}
