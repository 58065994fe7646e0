import { type ReactNode, useState } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { formatInteger } from '@/domain/text';
import type { ColorName } from '@/theme/colors';
import { SPACING, type Spacing } from '@/theme/metrics';

import { Column, Row } from './Layout';
import { Link } from './Link';
import { MetaText, Text } from './Text';

interface HeadingProps {
  title: string;
  detail?: string | number;
  color?: ColorName;
}

export function SectionHeading({
  title,
  detail,
  color = 'textSecondary',
}: HeadingProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text role="heading" variant="caption" weight="semibold" color={color} style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" weight="semibold" color={color} style={[styles.text, styles.detail]}>
        {typeof detail === 'number' ? formatInteger(detail) : detail}
      </Text>
    </Row>
  );
}

interface Props extends HeadingProps, Pick<ViewProps, 'onLayout' | 'children'> {
  gap?: Spacing;
}

export function Section({ gap = 'sm', onLayout, children, ...heading }: Props): ReactNode {
  return (
    <Column gap={gap} onLayout={onLayout}>
      <SectionHeading {...heading} />
      {children}
    </Column>
  );
}

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 30;

interface PagedProps<Item> extends Omit<Props, 'detail' | 'children'> {
  items: readonly Item[];
  /** Without it, an empty section is not rendered. */
  emptyMessage?: string;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A section that renders a long list one page at a time. */
export function PagedSection<Item>({
  items,
  renderItem,
  emptyMessage,
  ...props
}: PagedProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) {
    return (
      emptyMessage && (
        <Section title={props.title}>
          <MetaText>{emptyMessage}</MetaText>
        </Section>
      )
    );
  }
  return (
    <Section detail={items.length} {...props}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Link label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
  text: { textTransform: 'uppercase', letterSpacing: 0.5 },
  detail: { flexShrink: 0 },
});
