import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DatePickerProps } from '@/services/datePicker';
import { useTheme } from '@/theme/ThemeContext';

import { clampToBounds, getBounds } from './datePickerBounds';

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, mode, value, onConfirm, onDismiss } = props;
  const { colors, isDark } = useTheme();
  const [selectedInstant, setSelectedInstant] = useState(value);
  const bounds = getBounds(props);
  // UIDatePicker displays the nearest bound for a value out of range, and emits no change.
  const displayedInstant = clampToBounds(selectedInstant, bounds);

  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(displayedInstant)} />}
    >
      <DateTimePicker
        {...bounds}
        testID="date-picker"
        mode={mode}
        display="spinner"
        value={new Date(displayedInstant)}
        onValueChange={(_event, date) => setSelectedInstant(date.getTime())}
        textColor={colors.textPrimary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
