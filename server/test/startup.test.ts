import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DRUGS, MONOGRAPHS } from '@penside/content';

import { prepareDatabase, withConnection } from '../src';
import { getBoard, getContent, getDeck, getLeaderboard } from './support/requests';
import { setUpDatabase } from './support/testDatabase';

describe('prepareDatabase', () => {
  const { createServer, getUrl, runSql } = setUpDatabase({ scope: 'test', isPrepared: false });

  it('migrates and seeds once when two instances start together', async () => {
    await Promise.all([prepareDatabase(getUrl()), prepareDatabase(getUrl())]);

    expect((await getContent(createServer())).version).toBe(DRUGS.length + MONOGRAPHS.length);
  });

  it('keeps a correction and every version on a restart', async () => {
    await prepareDatabase(getUrl());
    await runSql("UPDATE monographs SET title = 'Corrected' WHERE id = 'ketosis'");
    const expectedContent = await getContent(createServer());

    await prepareDatabase(getUrl());

    expect(await getContent(createServer())).toEqual(expectedContent);
  });

  it('refuses a database from a newer release and leaves it unchanged', async () => {
    await runSql("CREATE TABLE migrations AS SELECT '9999999999999_future' AS name");

    await expect(prepareDatabase(getUrl())).rejects.toThrow('newer release');

    const tables = await runSql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    expect(tables).toEqual([{ tablename: 'migrations' }]);
  });

  it('migrates a dump of release 1.0.0 and serves its data', async () => {
    const dump = readFileSync(path.join(__dirname, 'fixtures/release-1.0.0.sql'), 'utf8');
    await withConnection(getUrl(), (client) => client.query(dump));

    await prepareDatabase(getUrl());

    const server = createServer();
    const { monographs, protocolNotes } = await getContent(server);
    expect(monographs).toHaveLength(MONOGRAPHS.length);
    expect(monographs.find(({ id }) => id === 'ketosis')?.title).toBe('Fixture title');
    expect(protocolNotes).toMatchObject([{ id: 'fixture-note' }]);
    expect((await getBoard(server, { district: "Côtes-d'Armor" })).diagnoses).toEqual([
      { diagnosis: 'Pneumonia (BRD)', weeklyCounts: [0, 0, 0, 0, 0, 0, 2, 5] },
    ]);
    expect((await getDeck(server)).questions[0]?.id).toBe('fixture-question-1');
    expect((await getLeaderboard(server)).entries).toMatchObject([
      { nickname: 'Fixture', score: 150 },
    ]);
  });
});
