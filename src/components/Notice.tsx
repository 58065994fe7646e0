import type { ReactNode } from 'react';

import { TONES } from '@/theme/colors';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS = {
  error: 'alert-octagon',
  warning: 'alert-outline',
  success: 'check-circle',
  neutral: 'information-outline',
} as const;

interface Props {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon, children }: Props): ReactNode {
  const color = TONES[tone].content;
  return (
    <Card tone={tone}>
      <Row gap="md" align="flex-start">
        <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={color} />
        <Column fill gap="xs">
          {title && (
            <Text variant="meta" weight="semibold" color={color}>
              {title}
            </Text>
          )}
          {message && <Text variant="meta">{message}</Text>}
          {children}
        </Column>
      </Row>
    </Card>
  );
}
