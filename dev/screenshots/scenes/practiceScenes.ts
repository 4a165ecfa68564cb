import { executeSql } from '../../../e2e/support/database';
import { createWorkbookFile } from '../../../e2e/support/omr';
import { pickFiles } from '../../../e2e/support/pdfFiles';
import { drawOnPage, interpolateLine } from '../../../e2e/support/pen';
import { createScannedPaperFile, SCANNED_QUESTION_COUNT } from '../scannedPaper';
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

const SAMPLE_CARD_COUNT = 5;

async function submitWithBlanks({ page, t }: SceneContext): Promise<void> {
  await pressControl(page, t('omr.sheet.submit'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('omr.sheet.submit') })
    .click();
}

async function captureClips(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await openDocument(context, 'Practice paper 3');
  await pressControl(page, t('reader.split.action'));
  await captureState('split-picker');
  await pressControl(page, 'Life Science errors');
  await pressControl(page, t('tools.names.clip'), 'radio');
  await captureState('split-view');
  await drawOnPage(getDocumentPage(context, 1, 4), interpolateLine({ x: 0.2, y: 0.43 }, { x: 0.4, y: 0.47 }, 4));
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

async function captureOmrSetup(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pressControl(page, t('common.tabs.omr'), 'tab');
  await pressControl(page, t('omr.list.newSheet'));
  await page.getByText(t('omrSetup.presets.csatMathematics')).click();
  await captureState('form');
  await pressControl(page, t('omrSetup.start'));
  await getControl(page, t('omr.sheet.submit')).waitFor();
  await captureState('timed-sheet');
  await pressControl(page, t('omr.sheet.choice', { questionNumber: 1, choice: 3 }), 'radio');
  await submitWithBlanks(context);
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
  await pressControl(page, t('omr.options', { title: 'Practice paper 3' }));
  await captureState('menu');
  await pressControl(page, t('omr.deletion.action'), 'menuitem');
  await captureState('confirm-delete');
  await closeSheet(context);
  await pressControl(page, t('omrResult.explanations'));
  await captureState('explanations');
  await closeSheet(context);
  await pressControl(page, t('omrResult.clip.action'));
  await captureState('choose-note');
  await pressControl(page, t('clips.newErrorNote'));
  await waitForPages(page);
  await captureState('new-error-note');
}

async function captureOmrWorkbook(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pickFiles(getControl(page, t('library.importPdf')), [await createWorkbookFile()]);
  await pressControl(page, t('library.itemOptions', { name: 'Biology workbook' }));
  await pressControl(page, t('omr.practise'), 'menuitem');
  await page.getByText(t('omrSetup.presets.csatKorean')).click();
  await pressControl(page, t('omrSetup.start'));
  await waitForPages(page);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState('timed-sheet');
  await submitWithBlanks(context);
  const noticeButton = getControl(page, t('omrResult.clip.sectionNoticeAction'));
  await captureState('repeated-numbers', {
    setUp: () => noticeButton.evaluate((element) => element.scrollIntoView({ block: 'center' })),
  });
  await pressControl(page, t('omrResult.clip.action'));
  await pressControl(page, t('clips.newErrorNote'));
  const firstSection = page.getByRole('dialog').getByRole('radio').first();
  await waitForImage(firstSection);
  await captureState('choose-section');
  await firstSection.click();
  await waitForPages(page);
  await captureState('guided-clipping');
  await drawOnPage(getDocumentPage(context, 1, 2), interpolateLine({ x: 0.2, y: 0.12 }, { x: 0.4, y: 0.16 }, 4));
  await getControl(page, t('omrResult.clip.manualConfirm', { questionNumber: 5 })).waitFor();
  await captureState('guided-selection');
}

async function captureOmrScan(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pickFiles(getControl(page, t('library.importPdf')), [await createScannedPaperFile('Scan.pdf')]);
  await pressControl(page, t('library.itemOptions', { name: 'Scan' }));
  await pressControl(page, t('omr.practise'), 'menuitem');
  await getControl(page, t('omrSetup.questionCount'), 'textbox').fill(String(SCANNED_QUESTION_COUNT));
  await pressControl(page, t('omrSetup.start'));
  await submitWithBlanks(context);
  await pressControl(page, t('omrResult.clip.action'));
  await pressControl(page, t('clips.newErrorNote'));
  await waitForImage(page.getByRole('dialog', { name: t('omrResult.clip.previewTitle') }));
  await captureState('confirm-numbers');
}

async function captureDeletedPaper({ page, t, captureState }: SceneContext): Promise<void> {
  const banner = page.getByText(t('omr.paperDeleted'));
  await pressControl(page, t('library.itemOptions', { name: 'Practice paper 3' }));
  await pressControl(page, t('common.delete'), 'menuitem');
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await pressControl(page, t('common.tabs.omr'), 'tab');
  await page.getByText(t('omr.markedCount', { markedCount: 12, questionCount: 20 })).click();
  await banner.waitFor();
  await captureState('sheet');
  await pressControl(page, t('common.back'));
  await page.getByLabel(t('omr.list.score', { score: 75 })).click();
  await banner.waitFor();
  await captureState('result');
  await pressControl(page, `${t('omr.question', { questionNumber: 1 })}:`);
  await page.getByText(t('omr.sheet.readOnly.user')).waitFor();
  await captureState('submitted-sheet');
}

async function captureReview(context: SceneContext): Promise<void> {
  const { page, t, captureState } = context;
  await pressControl(page, t('review.dueToday', { count: SAMPLE_CARD_COUNT }));
  await page.getByRole('region', { name: t('review.scratchPage') }).waitFor();
  await captureState('question');
  for (let cardNumber = 1; cardNumber <= SAMPLE_CARD_COUNT; cardNumber += 1) {
    await page.getByText(t('review.position', { cardNumber, cardCount: SAMPLE_CARD_COUNT })).waitFor();
    await pressControl(page, t('review.reveal'));
    if (cardNumber === 1) {
      await page
        .getByRole('img', { name: t('review.solution') })
        .first()
        .waitFor();
      await captureState('answer');
      await pressControl(page, t('review.editAnswer'));
      await captureState('edit-answer');
      await closeSheet(context);
    }
    await pressControl(page, `${t('review.grades.good')},`);
  }
  await page.getByText(t('review.finishedTitle')).waitFor();
  await captureState('finished');
}

async function captureDeletedCards({ page, t, captureState }: SceneContext): Promise<void> {
  await pressControl(page, t('review.dueToday', { count: SAMPLE_CARD_COUNT }));
  await pressControl(page, t('review.reveal'));
  // Backup can delete questions during a review.
  await executeSql(page, 'DELETE FROM clips');
  await pressControl(page, `${t('review.grades.good')},`);
  await page.getByText(t('review.deletedTitle')).waitFor();
  await captureState('deleted-card');
  for (let cardNumber = 2; cardNumber <= SAMPLE_CARD_COUNT; cardNumber += 1) {
    await page.getByText(t('review.position', { cardNumber, cardCount: SAMPLE_CARD_COUNT })).waitFor();
    await pressControl(page, t('review.skip'));
  }
  await page.getByText(t('review.emptyTitle')).waitFor();
  await captureState('no-cards');
}

export const practiceScenes: Scene[] = [
  { name: 'clips', library: 'sample', runSteps: captureClips },
  { name: 'omr-setup', library: 'empty', runSteps: captureOmrSetup },
  { name: 'omr-sheet', library: 'sample', runSteps: captureOmrSheet },
  { name: 'omr-result', library: 'sample', runSteps: captureOmrResult },
  { name: 'omr-workbook', library: 'empty', runSteps: captureOmrWorkbook },
  { name: 'omr-scan', library: 'empty', runSteps: captureOmrScan },
  { name: 'omr-deleted-paper', library: 'sample', runSteps: captureDeletedPaper },
  { name: 'review', library: 'sample', runSteps: captureReview },
  { name: 'review-deleted-cards', library: 'sample', runSteps: captureDeletedCards },
];
