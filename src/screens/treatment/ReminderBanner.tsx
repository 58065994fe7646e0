import type { ReactNode } from 'react';

import { Link } from '@/components/Link';
import { Notice } from '@/components/Notice';
import { useReminders } from '@/hooks/RemindersProvider';
import { useServices } from '@/services/ServicesContext';

/** Shown while a planned reminder will not be delivered. */
export function ReminderBanner(): ReactNode {
  const { systemSettings } = useServices();
  const { status, enableReminders } = useReminders();
  if (status === 'current') return null;

  const action = {
    denied: { label: 'Open settings', onPress: systemSettings.openAppSettings },
    undetermined: { label: 'Turn on reminders', onPress: enableReminders },
    failed: { label: 'Try again', onPress: enableReminders },
  }[status];
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={status === 'failed' ? 'Reminders couldn’t be set' : 'Reminders are off'}
      message="You won’t be notified when a withdrawal ends. Your treatments and countdowns still work."
    >
      <Link {...action} />
    </Notice>
  );
}
