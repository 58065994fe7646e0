import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, use } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/metrics';

import { Column } from './Layout';
import { ScreenFooter, useBottomInset } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useKeyboardHeight } from './useKeyboardHeight';

export interface ScreenProps extends ScreenHeaderProps {
  /** The footer's buttons, each with a key. */
  footer?: ReactNode;
  /** Fixed under the header. */
  banner?: ReactNode;
  /** Ends the content above the keyboard. For a search field outside a form. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** As high as the part of the keyboard that reaches above the tab bar. */
function KeyboardSpacer(): ReactNode {
  const height = useKeyboardHeight() - (use(BottomTabBarHeightContext) ?? 0);
  return <View style={{ height: Math.max(0, height) }} />;
}

/** A header and a footer around content that scrolls by itself, such as a list. */
export function Screen({
  footer,
  banner,
  avoidsKeyboard,
  children,
  ...header
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ScreenHeader {...header} />
      {banner}
      <Column fill>{children}</Column>
      {avoidsKeyboard && <KeyboardSpacer />}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

/** The contentContainerStyle of a screen's scroll view or list. */
export function useContentStyle(): ViewStyle {
  return { flexGrow: 1, padding: SPACING.lg, paddingBottom: SPACING.xl + useBottomInset() };
}

interface ScrollScreenProps
  extends ScreenProps, Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  scrollRef?: Ref<ScrollView>;
}

export function ScrollScreen({
  children,
  refreshControl,
  onScroll,
  scrollRef,
  ...props
}: ScrollScreenProps): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <Screen {...props}>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
        contentContainerStyle={[contentStyle, { gap: SPACING.md }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
