import { runServer } from '@penside/server';

import { buildFakeApi } from './fakeApi';

void runServer(() => {
  const server = buildFakeApi({ withDemoData: true });
  server.addHook('onListen', (done) => {
    console.log(`Fake API with demo data listening at ${server.listeningOrigin}`);
    done();
  });
  return server;
});
