import { SEVERITIES, type Severity } from '@penside/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { MetaText, Text } from '@/components/Text';
import { sumNumbers } from '@/domain/decimal';
import { formatCount, formatInteger } from '@/domain/text';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/metrics';

const SEVERITY_COLORS = { mild: 'divider', moderate: 'outline', severe: 'textPrimary' } as const;

export function SeverityMix({ counts }: { counts: Record<Severity, number> }): ReactNode {
  const { colors } = useTheme();
  return (
    <Section
      title="Severity, eight weeks"
      detail={formatCount(sumNumbers(Object.values(counts)), 'report')}
    >
      <Row gap="xs" aria-hidden>
        {SEVERITIES.filter((severity) => counts[severity] > 0).map((severity) => (
          <View
            key={severity}
            style={{
              flex: counts[severity],
              height: SPACING.lg,
              borderRadius: RADIUS.mark,
              backgroundColor: colors[SEVERITY_COLORS[severity]],
            }}
          />
        ))}
      </Row>
      <Row wrap justify="space-between">
        {SEVERITIES.map((severity) => (
          <Text key={severity} variant="lead">
            {formatInteger(counts[severity])}
            <MetaText> {severity}</MetaText>
          </Text>
        ))}
      </Row>
    </Section>
  );
}
