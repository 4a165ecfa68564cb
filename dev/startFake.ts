import { DEVELOPMENT_API_PORT } from './developmentApiUrl';
import { createFakeBackend } from './fakeBackend/createFakeBackend';
import { FAULTS } from './fakeBackend/faults';
import { publishPaper } from './fakeBackend/paperRoutes';
import { serveFakeBackend } from './fakeBackend/serveFakeBackend';
import { APP_PORT, EXPO_COMMAND } from './runner/expoCommand';
import { assertPortsAreFree, runScript } from './runner/prerequisites';
import { startProcessGroup } from './runner/processGroup';
import { generateSamplePapers } from './samplePapers/generateSamplePapers';

runScript(async () => {
  await assertPortsAreFree([APP_PORT, DEVELOPMENT_API_PORT]);
  const backend = createFakeBackend();
  for (const source of await generateSamplePapers()) publishPaper(backend.state, source);
  const server = serveFakeBackend(backend, { port: DEVELOPMENT_API_PORT });

  console.log(`
  App     http://localhost:${APP_PORT}
  API     http://localhost:${DEVELOPMENT_API_PORT}  (in memory)
  Faults  curl -X PUT http://localhost:${DEVELOPMENT_API_PORT}/fault/<${FAULTS.join('|')}>

  Sign in with any e-mail address. Its code is printed here.
`);
  process.exitCode = await startProcessGroup([EXPO_COMMAND]).exitCode;
  server.close();
});
