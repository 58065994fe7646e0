import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

// Reanimated skips the animation under Reduce Motion.
const ENTERING_ANIMATION = FadeIn.duration(120);

interface FrameProps {
  title: string;
  onDismiss: () => void;
  /** Keeps the full height, so that a search field does not move as its results change. */
  isTall?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. Keep the state of a text input in a component among
 * children: Portal delivers props one render late, which moves the cursor.
 */
export function SheetFrame({ title, onDismiss, isTall, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useOverlay(onDismiss);

  return (
    <Portal>
      <Animated.View
        entering={ENTERING_ANIMATION}
        role="dialog"
        aria-modal
        onAccessibilityEscape={onDismiss}
        aria-label={title}
        style={styles.backdrop}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Column fill={isTall} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            <Row justify="space-between" style={styles.header}>
              <Text role="heading" variant="lead">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onDismiss} />
            </Row>
            {children}
          </Column>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

interface BodyProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ header, footer, children }: BodyProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {header && <Column style={styles.fixedHeader}>{header}</Column>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.block}
      >
        {children}
      </ScrollView>
      {footer && <Column style={styles.block}>{footer}</Column>}
    </>
  );
}

export function Sheet({
  footer,
  children,
  ...frame
}: FrameProps & Pick<BodyProps, 'footer'>): ReactNode {
  return (
    <SheetFrame {...frame}>
      <SheetBody footer={footer}>{children}</SheetBody>
    </SheetFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.overlay,
  },
  header: { padding: SPACING.sm, paddingLeft: SPACING.lg },
  fixedHeader: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  block: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
