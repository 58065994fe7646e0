import type { DeckQuestion } from '@penside/contract';
import { waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { HOUR_MS, SECOND_MS } from '@/domain/time';

import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  emitPhoneEvent,
  expectText,
  fillFields,
  launchApp,
  moveClock,
  pressControls,
  relaunchApp,
} from '../../support/screenActions';
import { startTestApi, type TestApi } from '../../support/testApi';

let phone: FakePhone;
let api: TestApi;
let questions: DeckQuestion[];

function getRightOption({ options, answerIndex }: DeckQuestion) {
  return options[answerIndex];
}

function waitForServerScores(expectedScores: number[]) {
  return waitFor(async () => {
    const { entries } = (await api.server.inject('/drill/leaderboard')).json();
    expect(entries.map(({ score }: { score: number }) => score)).toEqual(expectedScores);
  });
}

beforeEach(async () => {
  phone = await createFakePhone();
  api = await startTestApi(phone);
  questions = (await api.server.inject('/drill/deck?date=2027-01-08')).json().questions;
  await launchApp(phone);
});

describe('the first attempt of the day', () => {
  beforeEach(async () => {
    await pressControls('Drill', 'Start');
    await expectText(/^It is public/);
    await fillFields({ Nickname: 'Chute9' });
    await pressControls('Save and start');
  });

  it('scores 240 for twelve instant right answers, and marks the user’s row', async () => {
    for (const question of questions)
      await pressControls(getRightOption(question), /^(Next|See my score)$/);
    await expectText('240 of 240 points');

    await pressControls('Leaderboard');
    await expectText('Chute9 (you)');
  });

  it('gives 10 points plus a third of the remaining seconds', async () => {
    await moveClock(phone, 10 * SECOND_MS);
    await pressControls(getRightOption(questions[0]));

    await expectText('16 pts');
  });

  it('times out while the app is in the background', async () => {
    await moveClock(phone, 45 * SECOND_MS);
    await pressControls('Next');

    await expectText('Question 2 of 12');
    await expectText('0 pts');
  });

  it('links a reviewed question to its monograph', async () => {
    await pressControls('End the drill', 'End it', 'Read monograph');

    await expectText('Differentials');
  });

  it('counts with its points when the app is killed, so the next attempt is practice', async () => {
    await pressControls(getRightOption(questions[0]));
    await relaunchApp(phone);
    await pressControls('Drill');

    await expectText('Practice');
    await waitForServerScores([20]);
  });

  it('is the only one that is sent', async () => {
    await pressControls('End the drill', 'End it');
    await waitForServerScores([0]);
    await pressControls('Back', 'Start', getRightOption(questions[0]), 'End the drill', 'End it');

    expect(api.receivedText.match(/POST \/drill\/results/g)).toHaveLength(1);
  });

  it('keeps its deck’s date across midnight UTC', async () => {
    await moveClock(phone, 9 * HOUR_MS);
    await pressControls('End the drill', 'End it');

    await waitFor(() => expect(api.receivedText).toContain('{"date":"2027-01-08","score":0'));
  });

  it('shows the personal best offline, and is sent on reconnect', async () => {
    await api.setFault('offline');
    await pressControls(getRightOption(questions[0]), 'End the drill', 'End it', 'Leaderboard');
    await expectText('20 of 240');

    await api.setFault('none');
    await emitPhoneEvent(phone, 'reconnect');
    await waitForServerScores([20]);
  });

  it('counts a 409 as sent', async () => {
    api.interceptRequest = (_request, reply) =>
      reply.code(409).send({ code: 'conflict', message: 'repeat' });
    await pressControls('End the drill', 'End it');

    await waitFor(() =>
      expect(phone.selectRows('SELECT status FROM drillAttempts')).toEqual([
        { status: 'finished' },
      ]),
    );
  });

  it('is sent under a new deviceKey when the secure store throws', async () => {
    jest
      .spyOn(phone.services.secureStore, 'getItem')
      .mockRejectedValue(new Error('cannot decrypt'));
    await pressControls('End the drill', 'End it');

    await waitForServerScores([0]);
  });
});

it.each(['offline', 'error', 'malformed', 'delay'] as const)(
  'offers the fallback deck and no leaderboard when the fault is %s',
  async (fault) => {
    await api.setFault(fault);
    await pressControls('Drill');
    if (fault === 'delay') await moveClock(phone, REQUEST_TIMEOUT_MS);

    await expectText('Offline deck, not ranked');
    await expectText(/^The leaderboard can’t be reached/);
  },
);

it('keeps the ranked attempt after playing the fallback deck', async () => {
  await api.setFault('offline');
  await pressControls('Drill', 'Start', 'End the drill', 'End it', 'Back');
  await api.setFault('none');
  await pressControls('Try today’s deck again');

  await expectText('Ranked');
});
