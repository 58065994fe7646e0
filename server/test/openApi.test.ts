import { buildFakeApi } from '../../dev/api/fakeApi';
import committedDocument from '../../docs/openapi.json';

describe('docs/openapi.json', () => {
  it('matches the routes (docs/api.md has the command that regenerates it)', async () => {
    const server = buildFakeApi();
    await server.ready();

    expect(committedDocument).toEqual(JSON.parse(JSON.stringify(server.swagger())));
  });
});
