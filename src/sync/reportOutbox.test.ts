import { EventEmitter, once } from 'node:events';

import { deleteAnimal } from '@/actions/animals';
import { closeCase, deleteCase, reopenCase } from '@/actions/cases';
import { stopContributing } from '@/actions/contribution';
import type { Animal } from '@/domain/animal';
import { DAY_MS, SECOND_MS } from '@/domain/time';

import type { Outbox } from './outbox';
import { createReportOutbox } from './reportOutbox';
import { NOW } from '../../test/support/builders';
import { createFakePhone, type FakePhone } from '../../test/support/fakePhone';
import { startTestApi, type TestApi } from '../../test/support/testApi';

const CONCLUSION = { finalDiagnosis: 'Foot rot', outcome: 'recovered' } as const;

let phone: FakePhone;
let api: TestApi;
let animal: Animal;
let outbox: Outbox;
let outboxEvents: EventEmitter;
let caseId: string;

async function queueReport() {
  const { id } = await phone.addCase(animal);
  await closeCase(phone.context, id, CONCLUSION);
  return id;
}

function startOutbox() {
  outboxEvents = new EventEmitter();
  outbox = createReportOutbox(phone.context, {
    onChange: () => outboxEvents.emit('change'),
    onError: (error) => outboxEvents.emit('error', error),
  });
}

function listStatuses() {
  return phone
    .selectRows<{ status: string }>('SELECT status FROM signalReports ORDER BY status')
    .map(({ status }) => status);
}

/** Runs job while the first request is waiting for its response. */
function runDuringFirstRequest(job: () => Promise<unknown>) {
  api.interceptRequest = () => {
    api.interceptRequest = () => undefined;
    return job();
  };
}

beforeEach(async () => {
  phone = await createFakePhone();
  api = await startTestApi(phone);
  await phone.saveSettings({ isContributing: true, district: 'Tulare County' });
  animal = await phone.addAnimal();
  caseId = await queueReport();
  startOutbox();
});

it('reports the week of the closing, not of the sending', async () => {
  phone.clock.moveBy(7 * DAY_MS);
  await outbox.flushQueue();

  expect(api.acceptedReports).toMatchObject([{ isoWeek: '2027-W01' }]);
});

it('sends three reports once each across a 500 and a restart', async () => {
  await queueReport();
  await queueReport();
  runDuringFirstRequest(() => api.setFault('error'));
  await outbox.flushQueue();
  expect(listStatuses()).toEqual(['queued', 'queued', 'sent']);

  await api.setFault('none');
  startOutbox();
  await outbox.flushQueue();
  expect(api.acceptedReports).toHaveLength(3);
});

it('sends a report once when two flushes overlap', async () => {
  await Promise.all([outbox.flushQueue(), outbox.flushQueue()]);

  expect(api.acceptedReports).toHaveLength(1);
});

it.each(['offline', 'error', 'malformed'] as const)(
  'keeps the report when the fault is %s',
  async (fault) => {
    await api.setFault(fault);
    await outbox.flushQueue();

    expect(listStatuses()).toEqual(['queued']);
  },
);

it('keeps the report after 10 s with no response', async () => {
  runDuringFirstRequest(() => new Promise(() => phone.clock.moveBy(10 * SECOND_MS)));
  await outbox.flushQueue();

  expect(listStatuses()).toEqual(['queued']);
});

it('drops the report on a 4xx', async () => {
  api.interceptRequest = (_request, reply) =>
    reply.code(400).send({ code: 'invalid', message: 'district' });
  await outbox.flushQueue();

  expect(listStatuses()).toEqual([]);
});

it('doubles the retry delay after each failure', async () => {
  const scheduleAt = jest.spyOn(phone.clock, 'scheduleAt');
  const delaysMs = [];
  await api.setFault('error');
  for (let attempt = 0; attempt < 3; attempt++) {
    await outbox.flushQueue();
    delaysMs.push(scheduleAt.mock.lastCall![0] - NOW);
  }

  expect(delaysMs).toEqual([30_000, 60_000, 120_000]);
});

it('waits out Retry-After, then retries by itself', async () => {
  api.interceptRequest = (_request, reply) =>
    reply.code(503).header('Retry-After', 300).send({ code: 'busy', message: 'later' });
  await outbox.flushQueue();
  api.interceptRequest = () => undefined;
  phone.clock.moveBy(299 * SECOND_MS);
  await outbox.flushQueue();
  expect(listStatuses()).toEqual(['queued']);

  phone.clock.moveBy(SECOND_MS);
  await once(outboxEvents, 'change');
  expect(listStatuses()).toEqual(['sent']);
});

it.each([
  ['reopening the case', () => reopenCase(phone.context, caseId)],
  ['deleting the case', () => deleteCase(phone.context, caseId)],
  ['deleting the animal', () => deleteAnimal(phone.context, animal.id)],
])('removes an unsent report on %s', async (_description, runAction) => {
  await runAction();

  expect(listStatuses()).toEqual([]);
});

describe('a case that is reopened and closed again', () => {
  async function closeAgain() {
    await reopenCase(phone.context, caseId);
    await closeCase(phone.context, caseId, CONCLUSION);
  }

  it('is not reported again after its report was sent', async () => {
    await outbox.flushQueue();
    await closeAgain();
    await outbox.flushQueue();

    expect(api.acceptedReports).toHaveLength(1);
  });

  it('is not reported again when its report was in flight', async () => {
    runDuringFirstRequest(closeAgain);
    await outbox.flushQueue();

    expect(api.acceptedReports).toHaveLength(1);
  });
});

it('starts no further request once contribution is switched off', async () => {
  await queueReport();
  runDuringFirstRequest(() => stopContributing(phone.context));
  await outbox.flushQueue();

  expect(api.acceptedReports).toHaveLength(1);
});
