import { MANIFEST_VERSION } from '@galpi/mobile/src/domain/backup/backupRecord';
import { getItemAt } from '@galpi/mobile/src/domain/collections';
import type { Route } from '@playwright/test';
import { createWrongCode } from '../../../e2e/support/account';
import { type AccountBackup, saveVersion } from '../../fakeBackend/backupRecords';
import { getAccountBackup } from '../../fakeBackend/backupRoutes';
import { publishPaper } from '../../fakeBackend/paperRoutes';
import { lifeScience } from '../../samplePapers/content/lifeScience';
import { generateSamplePapers } from '../../samplePapers/generateSamplePapers';
import { closeSheet, getControl, pressControl, type Scene, type SceneContext } from '../scene';

const EMAIL = 'student@example.com';
const RESTORED_TITLES = ['Cell Biology', '한국사 요약 노트', '생명과학 오답노트'];

async function waitForToastExpiry({ page }: SceneContext, message: string): Promise<void> {
  const toast = page.getByRole('alert').filter({ hasText: message });
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

async function submitEmail({ page, t }: SceneContext): Promise<void> {
  await getControl(page, t('account.email'), 'textbox').fill(EMAIL);
  await pressControl(page, t('account.sendCode'));
  await getControl(page, t('account.code'), 'textbox').waitFor();
}

async function submitCode(context: SceneContext): Promise<void> {
  const { page, t, getSignInCode } = context;
  await getControl(page, t('account.code'), 'textbox').fill(getSignInCode());
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await waitForToastExpiry(context, EMAIL);
}

async function captureDownload(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  const getLabel = (action: 'download' | 'resume' | 'open'): string =>
    t('papers.actionLabel', { action: t(`papers.actions.${action}`), title: lifeScience.title });
  await page.route('**/files/*', (route) => route.abort());
  await pressControl(page, getLabel('download'));
  await captureState('downloading');
  await getControl(page, getLabel('resume')).waitFor();
  await waitForToastExpiry(context, lifeScience.title);
  await captureState('download-paused');
  await page.unroute('**/files/*');
  await pressControl(page, getLabel('resume'));
  await getControl(page, getLabel('open')).waitFor();
  await waitForToastExpiry(context, t('papers.saved'));
}

async function capturePapers(context: SceneContext): Promise<void> {
  const { page, t, backend, captureState } = context;
  for (const source of await generateSamplePapers()) publishPaper(backend.state, source);
  await pressControl(page, t('common.tabs.pastPapers'), 'tab');
  await captureState('signed-out');
  await pressControl(page, t('account.signIn'));
  await captureState('email');
  await submitEmail(context);
  await getControl(page, t('account.code'), 'textbox').fill(createWrongCode(context.getSignInCode()));
  await page.getByText(t('account.codeErrors.incorrect')).waitFor();
  await captureState('wrong-code');
  await submitCode(context);

  await captureDownload(context);
  await captureState('catalogue');
  await page.getByRole('searchbox').last().fill('quasar');
  await captureState('no-matches');
  await pressControl(page, t('papers.clearFilters'));
  await page.context().setOffline(true);
  await page.getByText(t('papers.notices.offline')).waitFor();
  await captureState('offline');
}

async function signIn(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await pressControl(page, t('common.tabs.settings'), 'tab');
  await pressControl(page, t('account.signIn'));
  await submitEmail(context);
  await submitCode(context);
}

async function enableBackup(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await signIn(context);
  await pressControl(page, t('backup.title'), 'switch');
  await page.getByText(t('backup.syncedJustNow')).waitFor();
}

async function captureAccount(context: SceneContext): Promise<void> {
  const { page, t, backend, captureState } = context;
  await enableBackup(context);
  await captureState('backup-on');
  await pressControl(page, EMAIL);
  await captureState('menu');
  await pressControl(page, t('account.deleteAccount'), 'menuitem');
  await captureState('delete-account');
  await closeSheet(context);

  backend.setFault('500');
  await pressControl(page, t('backup.syncNow'));
  await page.getByText(t('backup.failures.serverFailed')).waitFor();
  await captureState('backup-failed');
  await pressControl(page, t('common.tabs.pastPapers'), 'tab');
  await captureState('catalogue-failed');
}

function getBackup({ backend: { state } }: SceneContext): AccountBackup {
  return getAccountBackup(state, getItemAt([...state.accountsByEmail.values()], 0).id);
}

/** The backup lists documents whose first chunk never arrives. */
async function captureRestore(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await signIn(context);
  const manifest = { version: MANIFEST_VERSION, entries: { structure: ['0'.repeat(64)] } };
  for (const [index, title] of RESTORED_TITLES.entries()) {
    const metadata = { title, deletedAt: null };
    saveVersion(getBackup(context), { kind: 'document', id: `document-${index}`, updatedAt: 1, metadata, manifest });
  }
  await page.route('**/backup/chunks/*', () => undefined);
  await pressControl(page, t('backup.title'), 'switch');
  await pressControl(page, t('common.tabs.library'), 'tab');
  await page.getByText(t('backup.arriving.emptyTitle')).waitFor();
  await captureState('restoring');
}

/** Stores a conflict copy of the first document, as a commit from another device would. */
function addConflictCopy(backup: AccountBackup): void {
  const record = getItemAt(
    [...backup.recordsByKey.values()].filter(({ kind }) => kind === 'document'),
    0,
  );
  const metadata = {
    ...record.metadata,
    title: `${record.metadata?.title} (conflict copy)`,
    conflictSourceId: record.id,
    deletedAt: null,
  };
  saveVersion(backup, { ...record, id: 'conflict-copy', metadata });
}

async function captureConflict(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await enableBackup(context);
  addConflictCopy(getBackup(context));
  const pausedRoutes: Route[] = [];
  await page.route('**/backup/chunks/*', (route) => void pausedRoutes.push(route), { times: 1 });
  await pressControl(page, t('backup.syncNow'));
  await pressControl(page, t('common.tabs.library'), 'tab');
  await page.getByText(t('backup.arriving.title', { count: 1 })).waitFor();
  await captureState('arriving');
  for (const route of pausedRoutes) await route.fallback();
  await getControl(page, t('backup.conflict.open')).waitFor();
  await captureState('conflict-copy');
}

export const accountScenes: Scene[] = [
  { name: 'past-papers', library: 'empty', runSteps: capturePapers },
  { name: 'account', library: 'sample', runSteps: captureAccount },
  { name: 'backup-restore', library: 'empty', runSteps: captureRestore },
  { name: 'backup-conflict', library: 'sample', runSteps: captureConflict },
];
