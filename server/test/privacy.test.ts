import { buildReport, postReports } from './support/requests';
import { setUpDatabase } from './support/testDatabase';

const CLIENT = {
  remoteAddress: '192.0.2.77',
  headers: { 'user-agent': 'SensitiveAgent', 'x-forwarded-for': '192.0.2.78' },
};

describe('privacy', () => {
  const { createServer, getUrl, runSql } = setUpDatabase();

  /** Sends valid and invalid requests that carry "sensitive" values, and returns the log lines. */
  async function captureLogs(databaseUrl = getUrl()) {
    const lines: string[] = [];
    const server = createServer({ logStream: { write: (line) => lines.push(line) } }, databaseUrl);
    for (const district of ['Sensitive District', 'sensitive@example.com']) {
      const body = buildReport({ district });
      await server.inject({ ...CLIENT, method: 'POST', url: '/signal/reports?sensitive', body });
    }
    for (const url of [
      '/signal/board?district=Sensitive',
      '/sensitive?sensitive',
      '/sensitive%E0%A',
    ]) {
      await server.inject({ ...CLIENT, url });
    }
    return lines;
  }

  it('stores reports as one counter with no id, time or address', async () => {
    await postReports(createServer(), 2);

    expect(await runSql('SELECT * FROM signal_counts')).toEqual([
      {
        district_key: 'tularecounty',
        diagnosis: 'Pneumonia (BRD)',
        iso_week: '2027-W01',
        severity: 'moderate',
        report_count: 2,
      },
    ]);
  });

  it('logs nothing for served and rejected requests', async () => {
    expect(await captureLogs()).toEqual([]);
  });

  it('logs an outage with no address, user agent, body or query string', async () => {
    const missingDatabaseUrl = new URL(getUrl());
    missingDatabaseUrl.pathname += '_missing';

    const lines = await captureLogs(missingDatabaseUrl.toString());

    expect(lines.map((line) => JSON.parse(line).req)).toEqual([
      { method: 'POST', route: '/signal/reports' },
      { method: 'GET', route: '/signal/board' },
    ]);
    expect(lines.join()).not.toMatch(/sensitive|192\.0\.2/i);
  });

  it('logs a failed statement without the row that PostgreSQL quotes', async () => {
    await runSql('ALTER TABLE signal_counts ADD CONSTRAINT injected_failure CHECK (false)');

    const lines = await captureLogs().finally(() =>
      runSql('ALTER TABLE signal_counts DROP CONSTRAINT injected_failure'),
    );

    expect(lines.join()).toContain('injected_failure');
    expect(lines.join()).not.toMatch(/sensitive/i);
  });
});
