import { drawOnPage, interpolateLine } from '../../../e2e/support/pen';
import {
  closeSheet,
  getControl,
  getDocumentPage,
  openDocument,
  pressControl,
  type Scene,
  type SceneContext,
  waitForImage,
  waitForPages,
} from '../scene';

async function captureClips(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await openDocument(context, 'Practice paper 3');
  await pressControl(page, t('reader.split.action'));
  await captureState('split-picker');
  await pressControl(page, 'Life Science errors');
  await pressControl(page, t('tools.names.clip'), 'radio');
  await captureState('split-view');
  await drawOnPage(getDocumentPage(context, 1, 4), interpolateLine({ x: 0.6, y: 0.15 }, { x: 0.8, y: 0.2 }, 4));
  await getControl(page, t('clips.send')).waitFor();
  await captureState('selected-question');
  await pressControl(page, t('clips.send'));
  await captureState('send-to-note');
}

async function captureOmrSheet(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pressControl(page, t('common.tabs.omr'), 'tab');
  await captureState('list');
  await page.getByText(t('omr.markedCount', { markedCount: 12, questionCount: 20 })).click();
  await getDocumentPage(context, 1, 4).waitFor();
  await captureState('beside-paper');
  await pressControl(page, t('omr.sheet.submit'));
  await captureState('confirm-submit');
}

async function captureOmrSetup({ page, t, captureState }: SceneContext): Promise<void> {
  await pressControl(page, t('common.tabs.omr'), 'tab');
  await pressControl(page, t('omr.list.newSheet'));
  await page.getByText(t('omrSetup.presets.csatMathematics')).click();
  await captureState('form');
  await pressControl(page, t('omrSetup.start'));
  await getControl(page, t('omr.sheet.submit')).waitFor();
  await captureState('timed-sheet');
  await pressControl(page, t('omr.sheet.choice', { questionNumber: 1, choice: 3 }), 'radio');
  await pressControl(page, t('omr.sheet.submit'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('omr.sheet.submit') })
    .click();
  await page.getByText(t('omrResult.noKey')).waitFor();
  await captureState('result-without-key');
  await pressControl(page, t('omrKey.add'));
  await getControl(page, t('omrKey.input'), 'textbox').fill('13254 21435');
  await captureState('answer-key');
}

async function captureOmrResult(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pressControl(page, t('common.tabs.omr'), 'tab');
  await page.getByLabel(t('omr.list.score', { score: 75 })).click();
  await waitForImage(page.getByRole('button').filter({ hasText: t('omr.question', { questionNumber: 18 }) }));
  await captureState('score');
  await pressControl(page, t('omrResult.explanations'));
  await captureState('explanations');
  await closeSheet(context);
  await pressControl(page, t('omrResult.clip.action'));
  await captureState('choose-note');
  await pressControl(page, t('omrResult.clip.newNote'));
  await waitForPages(page);
  await captureState('new-error-note');
}

async function captureReview({ page, t, captureState }: SceneContext): Promise<void> {
  const cardCount = 5;
  await pressControl(page, t('review.dueToday', { count: cardCount }));
  await page.getByRole('region', { name: t('review.scratchPage') }).waitFor();
  await captureState('question');
  for (let cardNumber = 1; cardNumber <= cardCount; cardNumber += 1) {
    await page.getByText(t('review.position', { cardNumber, cardCount })).waitFor();
    await pressControl(page, t('review.reveal'));
    if (cardNumber === 1) {
      await page
        .getByRole('img', { name: t('review.solution') })
        .first()
        .waitFor();
      await captureState('answer');
    }
    await pressControl(page, `${t('review.grades.good')},`);
  }
  await page.getByText(t('review.finishedTitle')).waitFor();
  await captureState('finished');
}

export const practiceScenes: Scene[] = [
  { name: 'clips', library: 'sample', runSteps: captureClips },
  { name: 'omr-setup', library: 'empty', runSteps: captureOmrSetup },
  { name: 'omr-sheet', library: 'sample', runSteps: captureOmrSheet },
  { name: 'omr-result', library: 'sample', runSteps: captureOmrResult },
  { name: 'review', library: 'sample', runSteps: captureReview },
];
