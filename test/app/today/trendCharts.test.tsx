import { fireEventAsync, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

import { DAY_MS } from '@/domain/time';

import { NOW } from '../../support/builders';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import { expectText, launchOnAnimal } from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
});

async function renderWeightChart(daysAgoList: number[]) {
  const clinicalCase = await phone.addCase(await phone.addAnimal());
  for (const daysAgo of daysAgoList)
    await phone.addExamination(clinicalCase, {
      at: NOW - daysAgo * DAY_MS,
      weightKg: 700 - daysAgo,
    });
  await launchOnAnimal(phone);
  const chart = screen.getByLabelText(/^Weight chart/);
  await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 356 } } });
  return chart;
}

it('explains a chart that has no point', async () => {
  await phone.addAnimal({ weightKg: 500 });
  await launchOnAnimal(phone);

  await expectText('The chart starts with the first examination that records it.');
});

it('centers a single point', async () => {
  const chart = await renderWeightChart([3]);

  expect(chart.findAllByType(Circle).map(({ props }) => props.cx)).toEqual([178]);
});

it('spaces points by their time', async () => {
  const chart = await renderWeightChart([100, 10, 0]);

  expect(chart.findAllByType(Circle).map(({ props }) => Math.round(props.cx))).toEqual([
    28, 298, 328,
  ]);
});

it('draws two hundred points as one line with no markers', async () => {
  const chart = await renderWeightChart(Array.from({ length: 200 }, (_, index) => index * 2));

  expect(chart.findAllByType(Path).at(-1)?.props.d.split('L')).toHaveLength(200);
  expect(chart.findAllByType(Circle)).toEqual([]);
});

it('summarizes the chart in the chosen unit', async () => {
  await phone.saveSettings({ weightUnit: 'lb' });

  expect(await renderWeightChart([2, 0])).toHaveAccessibleName(
    'Weight chart, 2 examinations: 1538.8 lb on 6 Jan to 1543.2 lb on 8 Jan',
  );
});
