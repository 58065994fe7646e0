import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import type { DatePickerProps } from '@/services/datePicker';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { getBounds } from './datePickerBounds';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const MORNING = new Date(2027, 0, 8, 9, 40).getTime();
const EVENING = new Date(2027, 0, 8, 21, 15).getTime();
const PREVIOUS_MORNING = new Date(2027, 0, 7, 9, 40).getTime();
const PREVIOUS_EVENING = new Date(2027, 0, 7, 21, 15).getTime();

const onConfirm = jest.fn();
const onDismiss = jest.fn();
const props: DatePickerProps = {
  title: 'Given',
  mode: 'datetime',
  value: MORNING,
  onConfirm,
  onDismiss,
};

beforeEach(() => jest.clearAllMocks());

describe('getBounds', () => {
  it('covers whole local days in date mode', () => {
    expect(getBounds({ ...props, mode: 'date', minimum: EVENING, maximum: MORNING })).toEqual({
      minimumDate: new Date(2027, 0, 8),
      maximumDate: new Date(2027, 0, 8, 23, 59, 59, 999),
    });
  });

  it('drops a minimum that is after the maximum', () => {
    expect(getBounds({ ...props, minimum: EVENING, maximum: MORNING })).toEqual({
      maximumDate: new Date(MORNING),
    });
  });
});

describe('AndroidDatePicker', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const dismissDialog = jest.mocked(DateTimePickerAndroid.dismiss);

  async function confirmDialog(timestamp: number): Promise<void> {
    const event = { nativeEvent: { timestamp, utcOffset: 0 } };
    await act(async () =>
      openDialog.mock.lastCall?.[0].onValueChange?.(event, new Date(timestamp)),
    );
  }

  it('confirms after one dialog in date mode', async () => {
    await renderAsync(<AndroidDatePicker {...props} mode="date" />);

    await confirmDialog(PREVIOUS_MORNING);

    expect(onConfirm.mock.calls).toEqual([[PREVIOUS_MORNING]]);
  });

  it('opens the date dialog, then the time dialog on the selected date', async () => {
    await renderAsync(<AndroidDatePicker {...props} />);

    await confirmDialog(PREVIOUS_MORNING);
    await confirmDialog(PREVIOUS_EVENING);

    expect(openDialog.mock.calls.flat()).toMatchObject([
      { mode: 'date', value: new Date(MORNING) },
      { mode: 'time', value: new Date(PREVIOUS_MORNING) },
    ]);
    expect(onConfirm.mock.calls).toEqual([[PREVIOUS_EVENING]]);
  });

  it('clamps a time after the maximum', async () => {
    await renderAsync(<AndroidDatePicker {...props} maximum={MORNING} />);

    await confirmDialog(MORNING);
    await confirmDialog(EVENING);

    expect(onConfirm.mock.calls).toEqual([[MORNING]]);
  });

  it('only dismisses when the time dialog is cancelled', async () => {
    await renderAsync(<AndroidDatePicker {...props} />);
    await confirmDialog(PREVIOUS_MORNING);

    await act(async () => openDialog.mock.lastCall?.[0].onDismiss?.());

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('does not reopen the dialog when its props change', async () => {
    await renderAsync(<AndroidDatePicker {...props} maximum={MORNING} />);

    await screen.rerenderAsync(<AndroidDatePicker {...props} maximum={EVENING} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    await renderAsync(<AndroidDatePicker {...props} />);

    await screen.unmountAsync();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  async function renderAndSelect(instant: number): Promise<void> {
    await renderAsync(
      <ThemeProvider appearance="light">
        <FeedbackProvider>
          <IosDatePicker {...props} />
        </FeedbackProvider>
      </ThemeProvider>,
    );
    await fireEventAsync(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(instant));
  }

  it('confirms the selection on Done', async () => {
    await renderAndSelect(PREVIOUS_EVENING);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[PREVIOUS_EVENING]]);
  });

  it('discards the selection on Close', async () => {
    await renderAndSelect(PREVIOUS_EVENING);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
