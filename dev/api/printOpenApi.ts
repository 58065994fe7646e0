import { buildFakeApi } from './fakeApi';

async function printOpenApi(): Promise<void> {
  const server = buildFakeApi();
  await server.ready();
  console.log(JSON.stringify(server.swagger()));
}

void printOpenApi();
