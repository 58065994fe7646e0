import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { App } from '@/App';

import type { FakePhone } from './fakePhone';

type Name = string | RegExp;

const CONTROL_ROLES = /^(button|radio|checkbox|switch|tab|menuitem)$/;
// A write, its reload and the render that follows each take a turn of the event loop.
const EVENT_LOOP_TURN_COUNT = 3;

export async function flushPendingUpdates() {
  for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

export async function launchApp({ services }: Pick<FakePhone, 'services'>) {
  await renderAsync(<App services={services} />);
  await screen.findAllByRole('heading');
  await flushPendingUpdates();
}

export async function relaunchApp(phone: FakePhone) {
  await screen.unmountAsync();
  await launchApp(phone);
}

/** Of several matches the last, which is that of the topmost sheet or dialog. */
export async function findControl(name: Name) {
  return (await screen.findAllByRole(CONTROL_ROLES, { name })).at(-1)!;
}

export async function pressControls(...names: Name[]) {
  for (const name of names) {
    await fireEventAsync.press(await findControl(name));
    await flushPendingUpdates();
  }
}

/** Two taps with no render between them. */
export async function pressControlTwice(name: Name) {
  const control = await findControl(name);
  await act(async () => {
    control.props.onClick({ nativeEvent: {} });
    control.props.onClick({ nativeEvent: {} });
  });
  await flushPendingUpdates();
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText((await screen.findAllByLabelText(label)).at(-1)!, text);
  }
}

export async function expectText(text: Name) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

export function expectFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel))
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
}

/** The accessibility labels of the controls whose label matches pattern, in screen order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export async function moveClock(phone: FakePhone, durationMs: number) {
  phone.clock.moveBy(durationMs);
  await flushPendingUpdates();
}

export async function emitPhoneEvent(phone: FakePhone, eventName: 'foreground' | 'reconnect') {
  await act(async () => void phone.events.emit(eventName));
  await flushPendingUpdates();
}

/** localTime is an ISO date and time in the tests' time zone. */
export async function pickDate(phone: FakePhone, fieldLabel: string, localTime: string) {
  phone.state.pickedInstant = new Date(localTime).getTime();
  await pressControls(new RegExp(`^${fieldLabel}: `));
}

/** Opens the sheet of a field, searches it and takes option, by default the typed text. */
export async function selectOption(fieldLabel: string, query: string, option: Name = /^Use “/) {
  await pressControls(new RegExp(`^${fieldLabel}: `));
  await fillFields({ [fieldLabel === 'Drug' ? 'Generic or brand name' : 'Search or type']: query });
  await pressControls(option);
}

export async function launchOnAnimal(phone: FakePhone, tag = 'A-101') {
  await launchApp(phone);
  await pressControls('Herd', new RegExp(`^${tag},`));
}

/** 450 kg at 2.2 mg/kg and 50 mg/mL, with 72 milk hours and 28 meat days. */
export async function fillDose(overrides: Record<string, string> = {}) {
  await selectOption('Drug', 'Drug A');
  await fillFields({
    'Weight, kg': '450',
    'Dose, mg/kg': '2.2',
    'Conc., mg/mL': '50',
    'Milk withdrawal': '72',
    'Meat withdrawal': '28',
    ...overrides,
  });
}

export async function closeOpenCase(diagnosis = 'Foot rot', outcome = 'Recovered') {
  await pressControls('Close case');
  await selectOption(
    'Final diagnosis',
    diagnosis,
    new RegExp(`^(Use “)?${diagnosis.replace(/[()]/g, '\\$&')}`),
  );
  await pressControls(outcome, 'Close case');
}

/** Jest has no gestures, so this calls what the row calls when a swipe is released. */
export async function swipeFirstTask() {
  await act(async () => screen.UNSAFE_getAllByType(SwipeRow)[0].props.onRowOpen());
  await flushPendingUpdates();
}
