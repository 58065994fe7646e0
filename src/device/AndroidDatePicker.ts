import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '@/services/datePicker';

import { clampToBounds, getBounds } from './datePickerBounds';
import { locale } from './locale';

/** Resolves to null when the user cancels, or when no activity can show the dialog. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog. Its time dialog keeps the date of `value` and has no bounds. */
async function pickInstant(props: DatePickerProps): Promise<number | null> {
  const bounds = getBounds(props);
  let date = await openDialog({ mode: 'date', value: new Date(props.value), ...bounds });
  if (date !== null && props.mode === 'datetime') {
    date = await openDialog({ mode: 'time', value: date, is24Hour: locale.uses24HourClock() });
  }
  return date === null ? null : clampToBounds(date.getTime(), bounds);
}

export function AndroidDatePicker(props: DatePickerProps): null {
  const openDialogs = useEffectEvent(() => pickInstant(props));
  const reportResult = useEffectEvent((instant: number | null) => {
    if (instant === null) props.onDismiss();
    else props.onConfirm(instant);
  });

  useEffect(() => {
    let isOpen = true;
    void openDialogs().then((instant) => {
      if (!isOpen) return;
      isOpen = false;
      reportResult(instant);
    });

    return () => {
      if (!isOpen) return;
      isOpen = false;
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
