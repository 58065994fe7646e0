import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  getBoard,
  getContent,
  getDeck,
  getLeaderboard,
  postReports,
  postResult,
} from './support/requests';
import { setUpDatabase } from './support/testDatabase';

const MANUAL = readFileSync(path.join(__dirname, '../../docs/content-maintenance.md'), 'utf8');

function getSectionSql(heading: string) {
  const section = MANUAL.split(/^## /m).find((text) => text.startsWith(heading));
  const sql = section?.match(/```sql([^`]+)```/)?.[1];
  if (!sql) throw new Error(`the section "${heading}" has no SQL block`);
  return sql;
}

describe('the statements in docs/content-maintenance.md', () => {
  const { createServer, runSql } = setUpDatabase({ scope: 'test' });

  /** Returns the update that an up-to-date phone receives after the section's statement. */
  async function getUpdateAfter(heading: string) {
    const server = createServer();
    const { version } = await getContent(server);
    await runSql(getSectionSql(heading));
    return getContent(server, version);
  }

  it('correct a monograph', async () => {
    expect((await getUpdateAfter('Correct a monograph')).monographs).toMatchObject([
      {
        id: 'foot-rot',
        prevention: expect.arrayContaining([expect.stringContaining('bought-in')]),
      },
    ]);
  });

  it('correct a withdrawal time', async () => {
    expect((await getUpdateAfter('Correct a withdrawal time')).drugs).toMatchObject([
      { id: 'oxytetracycline-200-single', meat: { days: 35 }, milk: { hours: 120 } },
    ]);
  });

  it('publish a protocol note', async () => {
    expect((await getUpdateAfter('Publish a protocol note')).protocolNotes).toMatchObject([
      { id: 'foot-rot-recheck', monographId: 'foot-rot', isRetired: false },
    ]);
  });

  it('retire a protocol note', async () => {
    await runSql(getSectionSql('Publish a protocol note'));

    expect((await getUpdateAfter('Retire a protocol note')).protocolNotes).toMatchObject([
      { id: 'foot-rot-recheck', isRetired: true },
    ]);
  });

  it('publish a deck with an added question', async () => {
    const server = createServer({ clock: { getNow: () => Date.parse('2027-02-01') } });

    await runSql(getSectionSql('Add a question'));
    await runSql(getSectionSql('Publish a deck'));

    const { questions } = await getDeck(server, '2027-02-01');
    expect(questions[0]).toMatchObject({ id: 'foot-rot-volume-example', order: 1, answerIndex: 1 });
  });

  it('remove a nickname', async () => {
    const server = createServer();
    await postResult(server, { nickname: 'Offensive name' });

    await runSql(getSectionSql('Remove a nickname'));

    expect((await getLeaderboard(server)).entries).toMatchObject([{ nickname: 'Player' }]);
  });

  it("remove a district's reports", async () => {
    const server = createServer();
    await postReports(server, 5);
    await postReports(server, 3, { district: 'Hill Farm' });

    await runSql(getSectionSql("Remove a district's reports"));

    expect((await getBoard(server)).diagnoses[0]?.weeklyCounts.at(-1)).toBe(5);
  });
});
