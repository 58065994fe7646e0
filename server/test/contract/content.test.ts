import { DRUGS, MONOGRAPHS } from '@penside/content';
import { DIAGNOSES } from '@penside/contract';

import { describeContract } from '../support/describeContract';
import { expectInvalidField, getContent } from '../support/requests';

describeContract('content route', (createServer) => {
  it('serves all bundled content by default', async () => {
    const response = await createServer().inject('/content');

    expect(response.json()).toMatchObject({
      version: DRUGS.length + MONOGRAPHS.length,
      drugs: DRUGS,
      monographs: MONOGRAPHS,
      protocolNotes: [],
    });
  });

  it('serves exactly the monographs that the diagnosis catalog links to', async () => {
    const { monographs } = await getContent(createServer());

    const linkedIds = DIAGNOSES.flatMap(({ monographId }) => monographId ?? []);
    expect(new Set(monographs.map(({ id }) => id))).toEqual(new Set(linkedIds));
  });

  it('serves only the items above since', async () => {
    const server = createServer();
    const { version } = await getContent(server);

    expect(await getContent(server, version - 1)).toMatchObject({
      drugs: [],
      monographs: [{ version, isRetired: false }],
    });
  });

  it('reports its own version when since is above it', async () => {
    const server = createServer();
    const { version } = await getContent(server);

    expect(await getContent(server, 2 ** 40)).toEqual({
      version,
      drugs: [],
      monographs: [],
      protocolNotes: [],
    });
  });

  it.each(['', '-1', '1.5', 'latest'])('rejects since=%s', async (since) => {
    expectInvalidField(await createServer().inject(`/content?since=${since}`), 'since');
  });
});
