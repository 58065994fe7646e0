import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { URL_PREFIX } from '@/domain/links';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { LIGHT_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import type { DevCommands } from './commands';
import { FAULTS } from '../api/faults';
import { type DevEnvironment, STORAGE_FAULTS } from '../environment';

const CLOCK_STEPS = { '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS };
const LISTED_REMINDER_COUNT = 4;

type Control = [label: string, runCommand: () => void | Promise<void>];

export function ControlPanel({
  commands,
  environment,
}: {
  commands: DevCommands;
  environment: DevEnvironment;
}): ReactNode {
  // deliveredNotifications is mutable, so each render must read it again.
  'use no memo';
  const { browserNotifier, services } = environment;
  const [statusText, setStatusText] = useState('');

  const groups: Record<string, Control[]> = {
    Data: [
      ['Load demo herd', commands.loadDemoHerd],
      ['Restart', commands.restartApp],
      ['Reset to fresh install', commands.resetApp],
    ],
    Clock: Object.entries(CLOCK_STEPS).map(([label, durationMs]) => [
      label,
      () => commands.moveClock(durationMs),
    ]),
    'API fault': FAULTS.map((fault) => [
      fault === 'error' ? '500' : fault,
      () => commands.setApiFault(fault),
    ]),
    'Storage fault': STORAGE_FAULTS.map((fault) => [fault, () => commands.setStorageFault(fault)]),
    ...(browserNotifier && {
      Notifications: (['granted', 'denied'] as const).map((permission) => [
        permission,
        () => commands.setNotificationPermission(permission),
      ]),
    }),
  };

  function runControl(title: string, [label, runCommand]: Control): void {
    setStatusText(`${title}: ${label}…`);
    Promise.resolve(runCommand()).then(
      () =>
        setStatusText(
          `${title}: ${label}. App time: ${new Date(services.clock.getNow()).toLocaleString()}`,
        ),
      (error: unknown) => setStatusText(String(error)),
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text style={styles.heading}>Development controls</Text>
      {Object.entries(groups).map(([title, controls]) => (
        <View key={title} style={styles.group}>
          <Text style={styles.title}>{title}</Text>
          {controls.map((control) => (
            <Pressable
              key={control[0]}
              role="button"
              onPress={() => runControl(title, control)}
              style={styles.button}
            >
              <Text>{control[0]}</Text>
            </Pressable>
          ))}
        </View>
      ))}
      <Text>{statusText}</Text>
      {browserNotifier?.deliveredNotifications.slice(-LISTED_REMINDER_COUNT).map(({ id, text }) => (
        <Pressable
          key={id}
          role="link"
          onPress={() => location.assign(text.url.replace(URL_PREFIX, '/'))}
          style={styles.button}
        >
          <Text style={styles.heading}>{text.title}</Text>
          <Text>{text.body}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 390, backgroundColor: LIGHT_COLORS.divider },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: 2 * SPACING.xl },
  heading: { fontWeight: '600' },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  title: { width: '100%', color: LIGHT_COLORS.textSecondary },
  button: {
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: LIGHT_COLORS.background,
  },
});
