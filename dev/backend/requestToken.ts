import { getApiUrl, type BackendConfig } from './backendConfig';
import { receiveSignInCode } from './mailbox';

async function postJson(url: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  return response;
}

/** Signs `email` in with a mailed code, and returns the new device token. */
export async function requestToken(config: BackendConfig, email: string): Promise<string> {
  const apiUrl = getApiUrl(config);
  const code = await receiveSignInCode(config, email, () => postJson(`${apiUrl}/auth/request-code`, { email }));
  const response = await postJson(`${apiUrl}/auth/verify`, { email, code });
  const { token } = (await response.json()) as { token: string };
  return token;
}
