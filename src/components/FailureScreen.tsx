import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { UserError } from '@/domain/errors';
import { useTheme } from '@/theme/ThemeContext';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useContentStyle } from './Screen';
import { Text } from './Text';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app after a failed start or a render error. It offers no reset. */
export function FailureScreen({ error, onRetry }: Props): ReactNode {
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const isUserError = error instanceof UserError;
  const message = isUserError
    ? error.message
    : 'Your records have not been touched. Do not uninstall the app: that would delete them.';
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyState icon="alert-circle-outline" title="Penside hit a problem" message={message}>
          <Button label="Retry" onPress={onRetry} />
          {!isUserError && (
            <Text variant="caption" color="textHint" align="center" selectable>
              {String(error)}
            </Text>
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
