import { type ReactNode, useState } from 'react';

import { capitalizeText } from '@/domain/text';
import { type CalendarDate, getLocalDate, getLocalDayStart } from '@/domain/time';
import { formatDate, formatRelativeDateTime, formatWeekdayDate } from '@/domain/timeFormat';
import { useTimeFormat } from '@/services/NowContext';
import { useServices } from '@/services/ServicesContext';
import type { DatePickerProps } from '@/services/datePicker';

import { ButtonField, type ButtonFieldProps } from './ButtonField';

interface CommonProps extends Pick<
  ButtonFieldProps,
  'label' | 'error' | 'hint' | 'placeholder' | 'onClear'
> {
  allowsFuture?: boolean;
}

interface PickerFieldProps extends CommonProps, Pick<DatePickerProps, 'mode' | 'onConfirm'> {
  text: string;
  instant: number | null;
}

function PickerField({
  mode,
  instant,
  allowsFuture,
  onConfirm,
  ...field
}: PickerFieldProps): ReactNode {
  const { DatePicker, clock } = useServices();
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  return (
    <>
      <ButtonField
        {...field}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setOpenedAt(clock.getNow())}
      />
      {openedAt !== null && (
        <DatePicker
          title={field.label}
          mode={mode}
          value={instant ?? openedAt}
          maximum={allowsFuture ? undefined : openedAt}
          onConfirm={(pickedInstant) => {
            setOpenedAt(null);
            onConfirm(pickedInstant);
          }}
          onDismiss={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}

interface Props<Value> extends CommonProps {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function CalendarDateField({
  value,
  onChange,
  hidesWeekday,
  ...props
}: Props<CalendarDate> & { hidesWeekday?: boolean }): ReactNode {
  const formatValue = hidesWeekday ? formatDate : formatWeekdayDate;
  const format = useTimeFormat();
  return (
    <PickerField
      {...props}
      mode="date"
      text={value === null ? '' : formatValue(value, format)}
      instant={value === null ? null : getLocalDayStart(value)}
      onConfirm={(instant) => onChange(getLocalDate(instant))}
    />
  );
}

/** A null value is "Now": the instant at which the form is saved. */
export function InstantField({ value, onChange, ...props }: Props<number>): ReactNode {
  const format = useTimeFormat();
  const text = value === null ? 'Now' : capitalizeText(formatRelativeDateTime(value, format));
  return (
    <PickerField {...props} mode="datetime" text={text} instant={value} onConfirm={onChange} />
  );
}
