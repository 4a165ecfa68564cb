import { getDevelopmentCommands } from './backend/backendCommands';
import { getApiUrl, getDevelopmentConfig } from './backend/backendConfig';
import { ADMIN_LOGIN, prepareBackend } from './backend/prepareBackend';
import { APP_PORT, EXPO_COMMAND } from './runner/expoCommand';
import { assertPortsAreFree, runScript } from './runner/prerequisites';
import { startProcessGroup } from './runner/processGroup';

runScript(async () => {
  await assertPortsAreFree([APP_PORT]);
  const config = getDevelopmentConfig();
  const env = await prepareBackend(config);

  console.log(`
  App    http://localhost:${APP_PORT}
  API    ${getApiUrl(config)}
  Admin  ${getApiUrl(config)}/admin/  (${ADMIN_LOGIN.email}, password ${ADMIN_LOGIN.password})

  Sign in with any e-mail address. Its code is printed here, after [mail].
`);
  process.exitCode = await startProcessGroup([...getDevelopmentCommands(config, env), EXPO_COMMAND]).exitCode;
});
