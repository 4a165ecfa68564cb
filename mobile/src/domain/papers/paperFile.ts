import type { PastPaper } from '../entities/pastPaper';

export const PAPER_FILE_KINDS = ['questions', 'explanations'] as const;
export type PaperFileKind = (typeof PAPER_FILE_KINDS)[number];

export interface PaperFileReference {
  paperId: string;
  fileKind: PaperFileKind;
}

/** `title` and `folderName` are in the user's language; the latter applies only when the folder does not exist. */
export interface DownloadRequest extends PaperFileReference {
  title: string;
  folderName: string;
}

export interface RemoteFile {
  url: string;
  sizeBytes: number;
  sha256: string | undefined;
}

/** Identifies a download, and is the `sourcePaperId` of the document that it creates. */
export function getPaperFileId({ paperId, fileKind }: PaperFileReference): string {
  return fileKind === 'questions' ? paperId : `${paperId}.${fileKind}`;
}

export function findRemoteFile(paper: PastPaper, fileKind: PaperFileKind): RemoteFile | null {
  if (fileKind === 'questions') return { url: paper.fileUrl, sizeBytes: paper.sizeBytes, sha256: paper.fileSha256 };
  const { explanationFileUrl: url, explanationSizeBytes: sizeBytes, explanationFileSha256: sha256 } = paper;
  return url === undefined || sizeBytes === undefined ? null : { url, sizeBytes, sha256 };
}
