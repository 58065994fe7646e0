import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

import { Circle } from './Circle';
import { Column, Row } from './Layout';

// A load that ends sooner shows no skeleton, so that nothing flashes.
const APPEARANCE_DELAY_MS = 200;
const ROW_WIDTHS = ['45%', '60%', '35%', '55%', '40%'] as const;

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View accessible role="progressbar" aria-label="Loading">
      {isVisible &&
        ROW_WIDTHS.map((width) => (
          <Row key={width} gap="md" style={styles.row}>
            <Circle />
            <Column fill gap="sm">
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </Column>
          </Row>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { height: SIZE.row },
  line: { height: SPACING.lg, borderRadius: RADIUS.round, backgroundColor: colors.surface },
}));
