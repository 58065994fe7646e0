import { Children, type ReactNode, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { InvalidFieldsContext } from './InvalidFieldsContext';
import { Column, Row } from '../Layout';
import { MetaText, Text } from '../Text';
import { useIsNarrow } from '../useIsNarrow';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: ReactNode;
}

export function FieldHint({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="textHint">
      {children}
    </Text>
  );
}

export function LabeledField({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return;
    AccessibilityInfo.announceForAccessibility(error);
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={{ gap: SPACING.xs }}>
      <MetaText weight="medium">{label}</MetaText>
      {children}
      {error && (
        <Text role="alert" variant="meta" weight="medium" color="error">
          {error}
        </Text>
      )}
      {!error && (typeof hint === 'string' ? <FieldHint>{hint}</FieldHint> : hint)}
    </View>
  );
}

const MIN_FIELD_WIDTH = 150;

/** Fields side by side, or stacked when the text size leaves each less than minFieldWidth. */
export function FieldRow({
  minFieldWidth = MIN_FIELD_WIDTH,
  children,
}: {
  minFieldWidth?: number;
  children: ReactNode;
}): ReactNode {
  const isStacked = useIsNarrow(Children.toArray(children).length * minFieldWidth);
  if (isStacked) return <Column gap="md">{children}</Column>;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => child && <Column fill>{child}</Column>)}
    </Row>
  );
}
