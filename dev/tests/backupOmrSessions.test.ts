import { findOmrSession, listOmrSessions } from '@galpi/mobile/src/db/repositories/omrSessionRepository';
import { changeOmrSession } from '@galpi/mobile/src/services/omr/changeOmrSession';
import { deleteOmrSession } from '@galpi/mobile/src/services/omr/deleteOmrSession';
import { startOmrSession } from '@galpi/mobile/src/services/omr/startOmrSession';
import { buildOmrSetup } from '@galpi/mobile/test/omrFixtures';
import { createTestClock } from '@galpi/mobile/test/testServices';
import { createBackupBackend, createBackupDevice, syncInOrder } from './support/backupDevice';

const SETUP = buildOmrSetup({
  durationSec: 60,
  numericQuestionNumbers: [2],
  answerKey: [[2, 3], [120]],
  questionPoints: [2.5, 4],
});

/** Returns two devices that hold one timed sheet, on which the tablet has since marked an answer offline. */
async function setUpSharedSheet() {
  const backend = createBackupBackend();
  const [tabletClock, phoneClock] = [createTestClock(), createTestClock()];
  const tablet = await createBackupDevice(backend, { clock: tabletClock });
  const phone = await createBackupDevice(backend, { clock: phoneClock });
  const session = await startOmrSession(tablet, SETUP);
  await syncInOrder(tablet, phone);
  tabletClock.advanceTime(10_000);
  await changeOmrSession(tablet, session.id, { kind: 'toggleChoice', index: 0, choice: 3 });

  async function expireOnPhone() {
    phoneClock.advanceTime(120_000);
    expect(await changeOmrSession(phone, session.id, { kind: 'expire' })).toMatchObject({ submittedBy: 'timer' });
  }

  const readSessions = () => Promise.all([tablet, phone].map(({ database }) => findOmrSession(database, session.id)));
  return { backend, tablet, phone, tabletClock, phoneClock, session, expireOnPhone, readSessions };
}

test.each([
  ['tablet', 'phone'],
  ['phone', 'tablet'],
] as const)(
  'a sheet finished offline on the tablet beats its expiry on the phone when the %s syncs before the %s',
  async (first, second) => {
    const { session, expireOnPhone, readSessions, ...devices } = await setUpSharedSheet();
    await changeOmrSession(devices.tablet, session.id, { kind: 'submit' });
    await expireOnPhone();

    await syncInOrder(devices[first], devices[second], devices[first]);

    const expectedSession = { submittedBy: 'user', answers: [3, null], score: 50 };
    expect(await readSessions()).toMatchObject([expectedSession, expectedSession]);
  },
);

test('expiry on the phone does not discard the unsubmitted marks of the tablet', async () => {
  const { tablet, phone, expireOnPhone, readSessions } = await setUpSharedSheet();
  await expireOnPhone();

  await syncInOrder(phone, tablet, phone);

  expect(await readSessions()).toMatchObject([{ answers: [3, null] }, { answers: [3, null] }]);
});

test('a new device restores a session with its key', async () => {
  const { backend, tablet, session } = await setUpSharedSheet();
  const submittedSession = await changeOmrSession(tablet, session.id, { kind: 'submit' });
  const newDevice = await createBackupDevice(backend);

  await syncInOrder(tablet, newDevice);

  expect(await findOmrSession(newDevice.database, session.id)).toEqual({ ...submittedSession, ...SETUP });
});

test('a deleted session is deleted on the other device', async () => {
  const { tablet, phone, session, readSessions } = await setUpSharedSheet();
  await deleteOmrSession(tablet, session);

  await syncInOrder(tablet, phone);

  expect(await readSessions()).toEqual([null, null]);
});

describe('question locations', () => {
  const locations = [{ questionNumber: 1, pageId: 'first-page', x: 0.1, y: 0.2, w: 0.3, h: 0.4 }];

  async function setUpSubmittedSheet() {
    const sheet = await setUpSharedSheet();
    await changeOmrSession(sheet.tablet, sheet.session.id, { kind: 'submit' });
    await syncInOrder(sheet.tablet, sheet.phone);
    return sheet;
  }

  test('reach the other device', async () => {
    const { tablet, phone, session } = await setUpSubmittedSheet();
    await changeOmrSession(tablet, session.id, { kind: 'locateQuestions', locations });

    await syncInOrder(tablet, phone);

    expect((await findOmrSession(phone.database, session.id))?.questionLocations).toEqual(locations);
  });

  test('leave one session when both devices store them', async () => {
    const { tablet, phone, session } = await setUpSubmittedSheet();
    const expectedSession = await changeOmrSession(tablet, session.id, { kind: 'locateQuestions', locations });
    await changeOmrSession(phone, session.id, { kind: 'locateQuestions', locations });

    await syncInOrder(tablet, phone, tablet);

    expect(await listOmrSessions(tablet.database)).toEqual([expectedSession]);
  });

  test('do not outrank a key that was corrected earlier on the other device', async () => {
    const { tablet, phone, tabletClock, phoneClock, session, readSessions } = await setUpSubmittedSheet();
    const key = { answerKey: [[1], [120]], questionPoints: null };
    tabletClock.advanceTime(1000);
    await changeOmrSession(tablet, session.id, { kind: 'setKey', key });
    phoneClock.advanceTime(120_000);
    await changeOmrSession(phone, session.id, { kind: 'locateQuestions', locations });

    await syncInOrder(tablet, phone, tablet);

    expect(await readSessions()).toMatchObject([key, key]);
  });
});
