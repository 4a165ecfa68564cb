import { getItemAt } from '../collections';
import type { Clip, ClipRole } from '../entities/clip';
import { type ClipContent, type ClipDraft, type ClipLayout, hasSameSource } from './clipDraft';

export interface ClipPlanOptions {
  layout: ClipLayout;
  /** Whether `layout` fills error-note slots, which makes the clips questions and passages instead of images. */
  fillsSlots: boolean;
  existingClips: readonly Clip[];
  createId(): string;
  createdAt: number;
}

/** Returns the first clip of the question or passage that shows the same source as `content`. */
export function findExistingClip(clips: readonly Clip[], content: ClipContent): Clip | undefined {
  const firstPart = getItemAt(content.parts, 0);
  return clips.find((clip) => clip.firstClipId === null && hasSameSource(clip, firstPart));
}

/** Returns the clips that add `drafts` to a note. A passage that the note already holds is not added again. */
export function planClips(
  drafts: readonly ClipDraft[],
  { layout, fillsSlots, existingClips, createId, createdAt }: ClipPlanOptions,
): Clip[] {
  const plannedClips: Clip[] = [];

  function addContent(
    content: ClipContent,
    role: ClipRole,
    fields: Pick<Clip, 'questionNumber' | 'answer' | 'passageClipId'>,
  ): string {
    const firstClipId = createId();
    for (const [index, { part, page, rect, isWide }] of layout.positionParts(content.parts).entries()) {
      plannedClips.push({
        ...fields,
        id: index === 0 ? firstClipId : createId(),
        firstClipId: index === 0 ? null : firstClipId,
        pageId: page.id,
        // Distinct timestamps keep the parts in reading order.
        createdAt: createdAt + plannedClips.length,
        x: rect.x / page.width,
        y: rect.y / page.height,
        w: rect.w / page.width,
        h: rect.h / page.height,
        imagePath: part.imagePath,
        fromDocId: part.fromDocId,
        fromPageId: part.fromPageId,
        sourceRect: part.sourceRect,
        sourceLabel: content.sourceLabel,
        role: fillsSlots ? role : 'image',
        isWide,
      });
    }
    return firstClipId;
  }

  function findOrAddPassage(passage: ClipContent): string {
    const existingPassage = findExistingClip([...existingClips, ...plannedClips], passage);
    return (
      existingPassage?.id ?? addContent(passage, 'passage', { questionNumber: null, answer: null, passageClipId: null })
    );
  }

  for (const draft of drafts) {
    const { questionNumber, answer, isPassage } = draft;
    if (isPassage && fillsSlots) {
      findOrAddPassage(draft);
      continue;
    }
    const passageClipId = draft.passage && findOrAddPassage(draft.passage);
    addContent(draft, 'question', { questionNumber, answer, passageClipId });
  }
  return plannedClips;
}
