import { buildPostgresServer } from './buildPostgresServer';
import { readServerConfig } from './config';
import { runServer } from './runServer';

void runServer(() =>
  buildPostgresServer({ ...readServerConfig(process.env), logStream: process.stdout }),
);
