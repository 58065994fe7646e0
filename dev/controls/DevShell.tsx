import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';
import { LIGHT_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ControlPanel } from './ControlPanel';
import { createDevCommands } from './commands';
import type { DevEnvironment } from '../environment';

const PHONE_SIZE = { width: 390, height: 844 };
// React unmounts the app in this time.
const STOP_DELAY_MS = 150;

/** In a wide window: the app at phone size beside the controls. Otherwise an edge tab opens them. */
export function DevShell({ environment }: { environment: DevEnvironment }): ReactNode {
  const isWide = useWindowDimensions().width >= 2 * PHONE_SIZE.width;
  const [isRunning, setIsRunning] = useState(true);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [commands] = useState(() =>
    createDevCommands(environment, async (job) => {
      setIsRunning(false);
      await new Promise((resolve) => setTimeout(resolve, STOP_DELAY_MS))
        .then(job)
        .finally(() => setIsRunning(true));
    }),
  );

  useEffect(() => {
    Object.assign(globalThis, { devCommands: commands });
  }, [commands]);

  const panel = <ControlPanel commands={commands} environment={environment} />;
  return (
    <View style={styles.window}>
      <View style={isWide ? styles.phone : styles.fullScreen}>
        {isRunning && <App services={environment.services} />}
      </View>
      {isWide && panel}
      {!isWide && isPanelOpen && <View style={StyleSheet.absoluteFill}>{panel}</View>}
      {!isWide && !environment.hidesControls && (
        <Pressable
          role="button"
          aria-label="Development controls"
          hitSlop={SPACING.sm}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.edgeTab}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.divider,
  },
  fullScreen: { flex: 1 },
  phone: {
    ...PHONE_SIZE,
    maxHeight: '96%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.background,
  },
  edgeTab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SPACING.md,
    height: 64,
    borderRadius: RADIUS.mark,
    backgroundColor: LIGHT_COLORS.highlight,
  },
});
