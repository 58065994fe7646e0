import { describeContract } from '../support/describeContract';
import {
  createTestClock,
  expectInvalidField,
  getBoard,
  NOW,
  postReport,
  postReports,
} from '../support/requests';

describeContract('signal routes', (createServer) => {
  it('acknowledges a report with an empty 204', async () => {
    expect(await postReport(createServer())).toMatchObject({ statusCode: 204, body: '' });
  });

  it.each([
    ['isoWeek', '2020-W01'],
    ['isoWeek', '2027-W02'],
    ['district', '十勝'],
    ['district', "x'); DROP TABLE signal_counts; --"],
    ['district', 'ﷺ'.repeat(60)],
  ])('accepts %s %j', async (field, value) => {
    expect((await postReport(createServer(), { [field]: value })).statusCode).toBe(204);
  });

  it.each([
    ['district', undefined],
    ['district', ' a '],
    ['district', 'vet@example.com'],
    ['district', 'Call 5550123'],
    ['district', 'Tulare\u0000'],
    ['diagnosis', 'cough, Hill Farm 1042'],
    ['isoWeek', '2019-W52'],
    ['isoWeek', '2021-W53'],
    ['isoWeek', '2027-W03'],
    ['severity', 'fatal'],
    ['tag', 'A-101'],
  ])('rejects %s %j', async (field, value) => {
    expectInvalidField(await postReport(createServer(), { [field]: value }), field);
  });

  it('sums all districts by week and by severity', async () => {
    const server = createServer();
    await postReports(server, 3);
    await postReports(server, 2, { district: 'Kings', isoWeek: '2026-W53', severity: 'severe' });
    await postReport(server, { isoWeek: '2026-W47', severity: 'mild' });

    expect(await getBoard(server)).toEqual({
      generatedAt: NOW,
      weeks: [...[47, 48, 49, 50, 51, 52, 53].map((week) => `2026-W${week}`), '2027-W01'],
      diagnoses: [
        {
          diagnosis: 'Pneumonia (BRD)',
          weeklyCounts: [1, 0, 0, 0, 0, 0, 2, 3],
          severityCounts: { mild: 1, moderate: 3, severe: 2 },
        },
      ],
    });
  });

  it('counts a synonym under the catalog name', async () => {
    const server = createServer();
    await postReports(server, 5, { diagnosis: 'SHIPPING FEVER' });

    expect((await getBoard(server)).diagnoses).toMatchObject([{ diagnosis: 'Pneumonia (BRD)' }]);
  });

  it('lists the most reported diagnosis first', async () => {
    const server = createServer();
    await postReports(server, 5, { diagnosis: 'Bloat' });
    await postReports(server, 6, { diagnosis: 'Ketosis' });

    const { diagnoses } = await getBoard(server);
    expect(diagnoses.map(({ diagnosis }) => diagnosis)).toEqual(['Ketosis', 'Bloat']);
  });

  it('hides a diagnosis with four reports inside the eight weeks', async () => {
    const server = createServer();
    await postReports(server, 4);
    await postReport(server, { isoWeek: '2026-W46' });
    await postReport(server, { isoWeek: '2027-W02' });

    expect((await getBoard(server)).diagnoses).toEqual([]);
  });

  it('shows only the counts of the district, without severities, in a district view', async () => {
    const server = createServer();
    await postReports(server, 5);
    await postReports(server, 2, { district: 'Kings' });

    expect((await getBoard(server, { district: 'Tulare County' })).diagnoses).toEqual([
      { diagnosis: 'Pneumonia (BRD)', weeklyCounts: [0, 0, 0, 0, 0, 0, 0, 5] },
    ]);
  });

  it('merges spellings of a district', async () => {
    const server = createServer();
    await postReports(server, 3, { district: "Côtes-d'Armor" });
    await postReports(server, 2, { district: ' COTES  D ARMOR ' });

    expect((await getBoard(server, { district: 'cotes darmor' })).diagnoses).toHaveLength(1);
  });

  it('answers alike for an unknown district and one below the threshold', async () => {
    const server = createServer();
    await postReports(server, 5);
    await postReports(server, 4, { district: 'Kings' });

    expect(await getBoard(server, { district: 'Kings' })).toEqual(
      await getBoard(server, { district: 'Unknown' }),
    );
  });

  it('rejects an empty district filter', async () => {
    expectInvalidField(await createServer().inject('/signal/board?district='), 'district');
  });

  it('shows a stored report within 5 seconds with the default cache', async () => {
    const clock = createTestClock();
    const server = createServer({ clock, cacheTtlMs: undefined });
    await getBoard(server);

    await postReports(server, 5);
    clock.advanceBy(5000);

    expect((await getBoard(server)).diagnoses).toHaveLength(1);
  });

  it('caches each view separately', async () => {
    const server = createServer({ cacheTtlMs: 1000 });
    await getBoard(server);

    await postReports(server, 5);

    expect((await getBoard(server)).diagnoses).toHaveLength(0);
    expect((await getBoard(server, { district: 'Tulare County' })).diagnoses).toHaveLength(1);
  });
});
