import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Children, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { SIZE, SPACING } from '@/theme/metrics';

import { useIsNarrow } from './useIsNarrow';

/** The height that a footer can reach. In a narrow window its buttons may take two rows. */
export function useFooterClearance(): number {
  const rowCount = useIsNarrow() ? 2 : 1;
  return rowCount * (SIZE.control + SPACING.md) + SPACING.md;
}

/** The home indicator's inset, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ? 0 : insets.bottom;
}

/** The screen's buttons, fixed above the keyboard and the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}>
        {Children.map(children, (child) => child && <View style={styles.slot}>{child}</View>)}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  slot: { flexGrow: 1, maxWidth: '100%' },
}));
