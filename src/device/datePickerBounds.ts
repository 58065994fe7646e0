import { getLocalDateTime } from '@/domain/time';
import type { DatePickerProps } from '@/services/datePicker';

interface DatePickerBounds {
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native pickers compare instants, so in `date` mode the bounds cover their whole days. */
export function getBounds({ mode, minimum, maximum }: DatePickerProps): DatePickerBounds {
  const bounds: DatePickerBounds = {};
  if (minimum !== undefined) {
    const start = getLocalDateTime(minimum);
    bounds.minimumDate = (mode === 'date' ? start.startOf('day') : start).toJSDate();
  }
  if (maximum !== undefined) {
    const end = getLocalDateTime(maximum);
    bounds.maximumDate = (mode === 'date' ? end.endOf('day') : end).toJSDate();
  }
  // The iOS picker throws on inverted bounds, which occur after the system time is set back.
  if (bounds.minimumDate && bounds.maximumDate && bounds.minimumDate > bounds.maximumDate) {
    return { maximumDate: bounds.maximumDate };
  }
  return bounds;
}

export function clampToBounds(instant: number, bounds: DatePickerBounds): number {
  const minimum = bounds.minimumDate?.getTime() ?? -Infinity;
  const maximum = bounds.maximumDate?.getTime() ?? Infinity;
  return Math.min(Math.max(instant, minimum), maximum);
}
