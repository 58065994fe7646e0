import { fireEventAsync, screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/theme/colors';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectFields,
  expectText,
  fillFields,
  launchApp,
  listLabels,
  pressControls,
  relaunchApp,
  flushPendingUpdates,
} from '../../support/screenActions';

let phone: FakePhone;

function listTags() {
  return listLabels(/^[ABC]-\d+,/).map((label) => label.split(',')[0]);
}

async function typeAndSubmit(text: string) {
  await fillFields({ 'Search animals': text });
  await fireEventAsync(screen.getByLabelText('Search animals'), 'submitEditing', {
    nativeEvent: { text },
  });
  await flushPendingUpdates();
}

beforeEach(async () => {
  phone = await createFakePhone();
  const sickAnimal = await phone.addAnimal({
    tag: 'A-10',
    name: 'Clover',
    breed: 'Holstein',
    penGroup: 'Pen 2',
    isQuarantined: true,
  });
  await phone.addCase(sickAnimal);
  await phone.addCase(sickAnimal);
  await phone.addTreatment(sickAnimal);
  await phone.addAnimal({ tag: 'A-2', penGroup: 'Pen 2', eid: '982000123457788' });
  await phone.addAnimal({ tag: 'B-7', penGroup: 'Pen 10', createdAt: NOW + 1 });
  const culledAnimal = await phone.addAnimal({
    tag: 'C-1',
    penGroup: 'Pen 2',
    disposition: 'culled',
    isQuarantined: true,
  });
  await phone.addCase(culledAnimal);
  await phone.addTreatment(culledAnimal);
  await launchApp(phone);
  await pressControls('Herd');
});

describe('sections', () => {
  it('lists pens in natural order with their counts, and the culled last', () => {
    expect(listLabels(/ head$/)).toEqual([
      'Pen 2, 1 in withdrawal, 2 head',
      'Pen 10, 1 head',
      'Culled, 1 in withdrawal, 1 head',
    ]);
  });

  it('shows the status, the marker and the open-case count on one row', () => {
    expect(listLabels(/^A-10,/)).toEqual([
      'A-10, Clover, Holstein, Quarantine, Withdrawal, 2 open cases',
    ]);
  });

  it('keeps a pen collapsed after a restart', async () => {
    await pressControls(/^Pen 2,/);
    await relaunchApp(phone);
    await pressControls('Herd');

    expect(listTags()).toEqual(['B-7', 'C-1']);
  });

  it('collapses all pens at once', async () => {
    await pressControls('Collapse all pens');

    expect(listTags()).toEqual([]);
  });

  it('opens collapsed pens during a search', async () => {
    await pressControls('Collapse all pens');
    await fillFields({ 'Search animals': 'clover' });

    expect(listTags()).toEqual(['A-10']);
  });

  it('moves an animal to its new position after its tag is edited', async () => {
    await pressControls(/^A-2,/, 'Edit animal');
    await fillFields({ 'Ear tag': 'A-100' });
    await pressControls('Save', 'Back');

    expect(listTags()).toEqual(['A-10', 'A-100', 'B-7', 'C-1']);
  });
});

describe('filters', () => {
  it.each([
    ['Active withdrawal 2', ['A-10', 'C-1']],
    ['Under treatment 1', ['A-10']],
    ['Quarantine 1', ['A-10']],
    ['Healthy 2', ['A-2', 'B-7']],
    ['Culled 1', ['C-1']],
  ])('%s lists %j', async (chipName, expectedTags) => {
    await pressControls(chipName);

    expect(listTags()).toEqual(expectedTags);
  });

  it('counts only the search results', async () => {
    await fillFields({ 'Search animals': 'pen 2' });

    expect(listLabels(/^(All|Healthy) \d/)).toEqual(['All 3', 'Healthy 1']);
  });

  it('says when the filter hides a match', async () => {
    await pressControls('Healthy 2');
    await fillFields({ 'Search animals': 'clover' });

    await expectText('The “Healthy” filter hides 1 match.');
  });
});

describe('search field', () => {
  it('highlights the match', async () => {
    await fillFields({ 'Search animals': 'LOV' });

    expect(screen.getByText('lov')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
  });

  it('offers to add a query that has no result', async () => {
    await fillFields({ 'Search animals': '4812' });
    await pressControls('Add as a new animal');

    expectFields({ 'Ear tag': '4812' });
  });

  it('opens the animal when a stick reader types its EID and Enter', async () => {
    await typeAndSubmit('LA 982 000123457788');

    await expectText('EID 982000123457788');
  });

  it('remembers the number pad after a restart', async () => {
    await pressControls('Use the number pad');
    await relaunchApp(phone);
    await pressControls('Herd');

    expect(screen.getByLabelText('Search animals')).toHaveProp('keyboardType', 'number-pad');
  });

  it('lists the most recent animal first in the picker', async () => {
    await pressControls('Today', 'New case');

    expect(listTags()[0]).toBe('B-7');
  });
});

describe('selection', () => {
  function listPens() {
    return phone
      .selectRows<{ penGroup: string }>('SELECT penGroup FROM animals ORDER BY tagSortKey')
      .map(({ penGroup }) => penGroup);
  }

  beforeEach(() => fireEventAsync(screen.getByLabelText(/^B-7,/), 'longPress'));

  it('moves a whole pen', async () => {
    await pressControls('Select Pen 2', 'Move');
    await fillFields({ 'Search or type a new pen': 'Hospital' });
    await pressControls('Use “Hospital”');

    expect(listPens()).toEqual(['Hospital', 'Hospital', 'Hospital', 'Pen 2']);
  });

  it('returns each animal to its own pen on Undo', async () => {
    const expectedPens = listPens();
    await pressControls('Select all', 'Move', 'Unassigned', 'Undo');

    expect(listPens()).toEqual(expectedPens);
  });

  it('sets quarantine', async () => {
    await pressControls('Quarantine');

    expect(listLabels(/^B-7,/)).toEqual(['B-7, Quarantine']);
  });

  it('lifts quarantine', async () => {
    await pressControls('Select all', 'More options', 'Lift quarantine');

    expect(phone.selectRows('SELECT id FROM animals WHERE isQuarantined')).toEqual([]);
  });

  it('lists every animal of a load that must not ship before culling it', async () => {
    await pressControls('Select all', 'More options', 'Cull');

    expect(screen.getAllByText(/^(A-10|C-1): Meat safe from Fri 5 Feb, 09:40/)).toHaveLength(2);
  });

  it('says when a search hides part of it', async () => {
    await fillFields({ 'Search animals': 'clover' });

    await expectText('1 not in this list');
  });

  it('adds the animal that a stick reader types', async () => {
    await typeAndSubmit('982000123457788');

    await expectText('2 selected');
  });

  it('merges a pen that is renamed to another', async () => {
    await pressControls('Stop selecting', 'More options', 'Rename or merge a pen', /^Pen 10/);
    await fillFields({ 'Pen name': 'pen 2' });
    await pressControls('Save');

    expect(new Set(listPens())).toEqual(new Set(['Pen 2']));
  });
});
