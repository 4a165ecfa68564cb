import pLimit from 'p-limit';
import { listRunningTimers } from '../../db/repositories/omrSessionRepository';
import type { OmrSession } from '../../domain/entities/omrSession';
import { getDeadline } from '../../domain/omr/sessionChanges';
import type { RecordKind } from '../../domain/recordKind';
import type { Services } from '../services';
import { changeOmrSession } from './changeOmrSession';

const RETRY_DELAY_MS = 5000;
/** Bounds the error after the system clock is changed, which a running timeout does not follow. */
const MAX_CHECK_INTERVAL_MS = 60_000;

export interface ExpiryScheduler {
  /** Submits the overdue sheets now. Timeouts do not run while the app is suspended. */
  checkDeadlines(): Promise<void>;
  stop(): void;
}

/** Submits each timed sheet at its deadline, beginning with those whose deadline has already passed. */
export function startExpiryScheduler(
  services: Pick<Services, 'database' | 'clock' | 'events' | 'reportError'>,
  onExpire: (session: OmrSession) => void,
): ExpiryScheduler {
  const { database, clock, events, reportError } = services;
  const enqueue = pLimit(1);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleCheck(delayMs: number): void {
    if (!isStopped) timeout = setTimeout(checkDeadlines, Math.min(delayMs, MAX_CHECK_INTERVAL_MS));
  }

  async function expireOverdueSessions(): Promise<void> {
    clearTimeout(timeout);
    let nextDeadline = Infinity;
    for (const timer of await listRunningTimers(database)) {
      const deadline = getDeadline(timer) ?? Infinity;
      if (deadline > clock.getTime()) {
        nextDeadline = Math.min(nextDeadline, deadline);
        continue;
      }
      const expiredSession = await changeOmrSession(services, timer.id, { kind: 'expire' });
      if (expiredSession) onExpire(expiredSession);
    }
    if (nextDeadline < Infinity) scheduleCheck(nextDeadline - clock.getTime());
  }

  function checkDeadlines(): Promise<void> {
    return enqueue(expireOverdueSessions).catch((error) => {
      reportError(error);
      scheduleCheck(RETRY_DELAY_MS);
    });
  }

  function handleRecordChange(kinds: readonly RecordKind[]): void {
    if (kinds.includes('omrSession')) void checkDeadlines();
  }

  events.on('recordsChanged', handleRecordChange);
  void checkDeadlines();
  return {
    checkDeadlines,
    stop() {
      isStopped = true;
      clearTimeout(timeout);
      events.off('recordsChanged', handleRecordChange);
    },
  };
}
