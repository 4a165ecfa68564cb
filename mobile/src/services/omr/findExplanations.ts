import type { Queryable } from '../../db/database';
import { listPaperCopies } from '../../db/repositories/paperCopyRepository';
import { findPastPaper } from '../../db/repositories/pastPaperRepository';
import type { OmrSetup } from '../../domain/entities/omrSession';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { findRemoteFile, getPaperFileId } from '../../domain/papers/paperFile';
import { findLiveDocument } from './sheetPaper';

export interface ExplanationSources {
  /** The document that the student picked or, failing that, the downloaded explanations. */
  documentId: string | null;
  /** The catalogue record, when it offers explanations. */
  pastPaper: PastPaper | null;
}

export async function findExplanations(
  database: Queryable,
  sheet: Pick<OmrSetup, 'documentId' | 'explanationDocumentId'>,
): Promise<ExplanationSources> {
  const pickedId = (await findLiveDocument(database, sheet.explanationDocumentId))?.id ?? null;
  const paperId = (await findLiveDocument(database, sheet.documentId))?.sourcePaperId;
  if (!paperId) return { documentId: pickedId, pastPaper: null };

  const pastPaper = await findPastPaper(database, paperId);
  const copy = (await listPaperCopies(database)).get(getPaperFileId({ paperId, fileKind: 'explanations' }));
  return {
    documentId: pickedId ?? (copy && !copy.isInTrash ? copy.documentId : null),
    pastPaper: pastPaper && findRemoteFile(pastPaper, 'explanations') ? pastPaper : null,
  };
}
