import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  /** In `date` mode only the local calendar date of each instant is meaningful. */
  mode: 'date' | 'datetime';
  value: number;
  minimum?: number;
  maximum?: number;
  onConfirm: (instant: number) => void;
  onDismiss: () => void;
}

/** Opens when mounted and calls exactly one of onConfirm and onDismiss. */
export type DatePicker = ComponentType<DatePickerProps>;
