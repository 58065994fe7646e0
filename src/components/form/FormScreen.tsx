import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZE, SPACING } from '@/theme/metrics';

import { InvalidFieldsContext } from './InvalidFieldsContext';
import { Screen, type ScreenProps, useContentStyle } from '../Screen';
import { useFooterClearance } from '../ScreenFooter';

function measureTop(field: View, container: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(container, (_left, top) => resolve(top)));
}

interface Props extends ScreenProps {
  form: { submitCount: number; resetCount: number };
}

/** Keeps the focused field and the footer above the keyboard, and scrolls to the first error. */
export function FormScreen({
  form: { submitCount, resetCount },
  children,
  ...props
}: Props): ReactNode {
  const contentStyle = useContentStyle();
  const footerClearance = useFooterClearance();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || !content || invalidFields.size === 0) return;
    void Promise.all(Array.from(invalidFields, (field) => measureTop(field, content))).then(
      (tops) => scrollRef.current?.scrollTo({ y: Math.min(...tops) }),
    );
  }, [submitCount, invalidFields]);

  useEffect(() => {
    if (resetCount > 0) scrollRef.current?.scrollTo({ y: 0 });
  }, [resetCount]);

  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerClearance + SIZE.control}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <View ref={contentRef} collapsable={false} style={{ gap: SPACING.md }}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
