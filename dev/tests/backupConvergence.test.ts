import fc from 'fast-check';
import { dropRequest, dropResponse, interceptAfter, readLibrary, syncInOrder } from './support/backupDevice';
import { createSyncSimulation, listStrokeNumbers, USER_ACTIONS } from './support/syncSimulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 8);
const TIMEOUT_PER_SCHEDULE_MS = 15_000;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  actionName: fc.oneof(fc.constant('drawStroke'), fc.constantFrom(...Object.keys(USER_ACTIONS))),
  choice: fc.nat(100),
  sync: fc.constantFrom('none', 'none', 'complete', 'dropRequests', 'dropResponses', 'editDuringSync'),
  /** The number of requests that succeed before the fault. */
  requestCount: fc.nat(8),
});

// Every sync starts from stored state only, so one that is cut short is also an app that is killed and restarted.
async function runStep({ devices, runUserAction }, { deviceIndex, actionName, choice, sync, requestCount }) {
  const device = devices[deviceIndex];
  await runUserAction(device, actionName, choice);
  const faults = {
    complete: (_request, forwardRequest) => forwardRequest(),
    dropRequests: dropRequest,
    dropResponses: dropResponse,
    editDuringSync: (_request, forwardRequest) => runUserAction(device, actionName, choice).then(forwardRequest),
  };
  if (sync !== 'none') await device.syncNow(interceptAfter(requestCount, faults[sync]));
}

async function checkSchedule(steps) {
  const simulation = await createSyncSimulation();
  for (const step of steps) await runStep(simulation, step);
  await syncInOrder(...simulation.devices, ...simulation.devices);

  const [library, ...otherLibraries] = await Promise.all(simulation.devices.map(readLibrary));
  expect(simulation.reportedErrors).toEqual([]);
  expect(otherLibraries).toEqual([library, library]);
  expect(await listStrokeNumbers(simulation.devices[0])).toEqual(
    expect.arrayContaining([...simulation.expectedStrokeNumbers]),
  );
}

test(
  'three devices converge, and keep every stroke that nobody deleted',
  () =>
    fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), checkSchedule), {
      seed: 7,
      numRuns: SCHEDULE_COUNT,
    }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
