import { readFileSync } from 'node:fs';
import pWaitFor from 'p-wait-for';
import { getMailboxPath, type BackendConfig } from './backendConfig';

const DELIVERY_TIMEOUT_MS = 30_000;

export interface MailMessage {
  to: string;
  subject: string;
  body: string;
}

/** Returns the messages that the mail sink has received for `address`, oldest first. */
function readMessages(config: BackendConfig, address: string): MailMessage[] {
  // The text after the last newline is empty, or a message that is still being written.
  const lines = readFileSync(getMailboxPath(config), 'utf8').split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line) as MailMessage).filter((message) => message.to === address);
}

/** Runs `requestCode`, and returns the code in the next message delivered to `address`. */
export async function receiveSignInCode(
  config: BackendConfig,
  address: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const messageIndex = readMessages(config, address).length;
  await requestCode();
  await pWaitFor(() => readMessages(config, address).length > messageIndex, { timeout: DELIVERY_TIMEOUT_MS });

  const code = readMessages(config, address)[messageIndex]?.body.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`Message ${messageIndex} to ${address} contains no six-digit code`);
  return code;
}
