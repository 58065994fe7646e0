import { withConnection } from '../src';
import { getContent } from './support/requests';
import { setUpDatabase } from './support/testDatabase';
import { waitUntil } from './support/waitUntil';

const RENAME_SQL = "UPDATE monographs SET title = 'Corrected' WHERE id = $1";
const BLOCKED_SESSIONS_SQL = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

describe('content versions', () => {
  const { createServer, getUrl, runSql } = setUpDatabase();

  it('let a client that reads between overlapping edits receive both', async () => {
    const server = createServer();

    const clientVersion = await withConnection(getUrl(), async (firstSession) => {
      await firstSession.query('BEGIN');
      await firstSession.query(RENAME_SQL, ['bloat']);
      const secondEdit = withConnection(getUrl(), (session) =>
        session.query(RENAME_SQL, ['ketosis']),
      );
      await waitUntil(async () => (await runSql(BLOCKED_SESSIONS_SQL)).length > 0);
      const { version } = await getContent(server);
      await firstSession.query('COMMIT');
      await secondEdit;
      return version;
    });

    const { monographs } = await getContent(server, clientVersion);
    expect(monographs.map(({ id }) => id)).toEqual(['bloat', 'ketosis']);
  });

  it('are never served stale from the cache', async () => {
    const server = createServer({ cacheTtlMs: 1000 });
    const { version } = await getContent(server);

    await runSql(RENAME_SQL, ['bloat']);

    expect((await getContent(server)).version).toBe(version + 1);
  });

  it('override a version that the statement sets', async () => {
    const { version } = await getContent(createServer());

    const rows = await runSql(
      "UPDATE monographs SET version = 1 WHERE id = 'bloat' RETURNING version",
    );

    expect(rows).toEqual([{ version: version + 1 }]);
  });
});
