import PDFDocument from 'pdfkit';
import { BODY_FONT, HEADING_FONT } from './contentBlocks';

/** Returns a document with no pages, and with the body and heading fonts registered. */
export function createPdfDocument(): PDFKit.PDFDocument {
  // A fixed date makes the bytes, and so each file's SHA-256, the same on every run.
  const pdf = new PDFDocument({ autoFirstPage: false, info: { CreationDate: new Date(0) } });
  pdf.registerFont(BODY_FONT, require.resolve('@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf'));
  pdf.registerFont(HEADING_FONT, require.resolve('pretendard/dist/public/static/alternative/Pretendard-Bold.ttf'));
  return pdf;
}
