import { buildReport, runConcurrently } from './support/requests';
import { setUpDatabase } from './support/testDatabase';
import { waitUntil } from './support/waitUntil';
import { startServerProcess } from '../../dev/api/serverProcess';

const CONNECTION_COUNT = 20;
const MAX_REQUESTS_PER_CONNECTION = 500;
const REPORT_COUNT_BEFORE_SIGNAL = 500;

const REPORT_REQUEST = {
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  // The child process uses the system clock, for which this week is always valid.
  body: JSON.stringify(buildReport({ isoWeek: '2020-W01' })),
};

describe('the server process', () => {
  const { countReports, getUrl } = setUpDatabase();

  async function stopUnderLoad(signal: NodeJS.Signals) {
    const server = await startServerProcess({
      DATABASE_URL: getUrl(),
      RATE_LIMIT_PER_MINUTE: '1000000',
    });
    let acknowledgedCount = 0;
    const load = runConcurrently(CONNECTION_COUNT, async () => {
      for (let index = 0; index < MAX_REQUESTS_PER_CONNECTION; index += 1) {
        const response = await fetch(`${server.url}/signal/reports`, REPORT_REQUEST).catch(
          () => null,
        );
        if (response?.status !== 204) return;
        acknowledgedCount += 1;
      }
    });

    let exitCode: number | null;
    try {
      await waitUntil(() => acknowledgedCount >= REPORT_COUNT_BEFORE_SIGNAL);
    } finally {
      exitCode = await server.stop(signal);
    }
    await load;
    return { acknowledgedCount, exitCode };
  }

  it('loses no acknowledged report when it is killed under load', async () => {
    const { acknowledgedCount } = await stopUnderLoad('SIGKILL');

    // Each connection can have one report that was committed and not yet acknowledged.
    const storedCount = await countReports();
    expect(storedCount).toBeGreaterThanOrEqual(acknowledgedCount);
    expect(storedCount).toBeLessThanOrEqual(acknowledgedCount + CONNECTION_COUNT);
  });

  it('answers the requests in progress before it exits on SIGTERM', async () => {
    const outcome = await stopUnderLoad('SIGTERM');

    expect(outcome).toEqual({ acknowledgedCount: await countReports(), exitCode: 0 });
  });

  it('exits with one line that names a missing variable', async () => {
    await expect(startServerProcess({ DATABASE_URL: '' })).rejects.toThrow(
      'exit code 1: The API failed: DATABASE_URL: is required',
    );
  });
});
