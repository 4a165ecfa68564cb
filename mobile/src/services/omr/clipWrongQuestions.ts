import { listDocumentClips } from '../../db/repositories/clipRepository';
import type { SourceLabelFormatter } from '../../domain/clips/clipSource';
import { findExistingClip } from '../../domain/clips/planClips';
import type { Clip } from '../../domain/entities/clip';
import type { OmrSession, QuestionLocation } from '../../domain/entities/omrSession';
import { listWrongQuestionNumbers } from '../../domain/omr/grading';
import { formatKeyAnswer } from '../../domain/omr/keyGrid';
import { coversQuestion } from '../../domain/omr/sheetCoverage';
import { addClipsToNote } from '../clips/addClipsToNote';
import { type CaptureOptions, captureQuestions, type QuestionToCapture } from '../clips/captureQuestions';
import { createErrorNote } from '../documents/createDocument';
import type { Services } from '../services';
import { changeOmrSession } from './changeOmrSession';
import { listLocations, type SheetQuestions } from './findSheetQuestions';
import { listSharedLocations } from './locateSheetQuestions';
import { listSheetPages } from './sheetPaper';

export type NoteTarget = { noteId: string } | { newNoteTitle: string };

type ClipServices = Pick<Services, 'database' | 'pdfClient' | 'fileStorage' | 'clock' | 'events' | 'createId'>;

interface ClipRequest {
  session: OmrSession;
  target: NoteTarget;
  formatLabel: SourceLabelFormatter;
}

interface AddedClips {
  documentId: string;
  noteId: string;
  addedCount: number;
  /** The page of the first new clip. */
  firstPageId: string | undefined;
}

export interface MissingQuestion {
  questionNumber: number;
  /** Where to start looking: the page of the closest earlier question that was found. */
  nearbyPageId: string | undefined;
}

export interface ClipResult extends AddedClips {
  /** The wrong questions that were not found in the paper, and that the note lacks. */
  missingQuestions: MissingQuestion[];
}

function listClippedNumbers(clips: readonly Clip[], questionLocations: QuestionLocation[]): Clip['questionNumber'][] {
  return clips.filter((clip) => coversQuestion({ questionLocations }, clip)).map((clip) => clip.questionNumber);
}

/** Adds those of `questions` that the note lacks. Nothing is created or changed until every image has been rendered. */
export async function clipSheetQuestions(
  services: ClipServices,
  {
    session,
    target,
    formatLabel,
    ...request
  }: ClipRequest & { questions: readonly (QuestionToCapture & { questionNumber: number })[] },
  options?: CaptureOptions,
): Promise<AddedClips> {
  const { documentId } = session;
  if (documentId === null) throw new Error(`session ${session.id} has no documentId`);
  const questions = request.questions.map((question) => ({
    ...question,
    answer: formatKeyAnswer(session, question.questionNumber),
  }));
  const capturedDrafts = await captureQuestions(services, { documentId, questions, formatLabel }, options);

  const noteId =
    'noteId' in target
      ? target.noteId
      : (await createErrorNote(services, { title: target.newNoteTitle, folderId: null })).id;
  const existingClips = await listDocumentClips(services.database, noteId);
  const locations = listLocations(questions);
  const clippedNumbers = listClippedNumbers(existingClips, locations);
  const drafts = capturedDrafts.filter(
    (draft) => !clippedNumbers.includes(draft.questionNumber) && !findExistingClip(existingClips, draft),
  );
  const clips = await addClipsToNote(services, { documentId: noteId, drafts });
  await changeOmrSession(services, session.id, { kind: 'locateQuestions', locations });
  await changeOmrSession(services, session.id, { kind: 'setReferences', fields: { errorNoteId: noteId } });
  return { documentId, noteId, addedCount: drafts.length, firstPageId: clips[0]?.pageId };
}

/** Adds each wrong question that was found in the paper, and lists the others. */
export async function clipWrongQuestions(
  services: ClipServices,
  { sheetQuestions, ...request }: ClipRequest & { sheetQuestions: SheetQuestions },
  options?: CaptureOptions,
): Promise<ClipResult> {
  const { session, target } = request;
  const { questionsByNumber } = sheetQuestions;
  const sheetPages = await listSheetPages(services.database, session);
  const locations = listLocations(questionsByNumber.values());
  const locatedSession = await changeOmrSession(services, session.id, { kind: 'locateQuestions', locations });
  const existingClips = 'noteId' in target ? await listDocumentClips(services.database, target.noteId) : [];
  const sharedLocations = await listSharedLocations(services.database, locatedSession ?? session);
  const clippedNumbers = listClippedNumbers(existingClips, sharedLocations);
  const newNumbers = listWrongQuestionNumbers(session).filter((number) => !clippedNumbers.includes(number));

  function describeMissingQuestion(questionNumber: number): MissingQuestion {
    const earlierQuestion = [...questionsByNumber.values()].findLast((found) => found.questionNumber < questionNumber);
    return { questionNumber, nearbyPageId: earlierQuestion?.regions.at(-1)?.pageId ?? sheetPages[0]?.id };
  }

  const questions = newNumbers.flatMap((questionNumber) => questionsByNumber.get(questionNumber) ?? []);
  return {
    ...(await clipSheetQuestions(services, { ...request, questions }, options)),
    missingQuestions: newNumbers.filter((number) => !questionsByNumber.has(number)).map(describeMissingQuestion),
  };
}
