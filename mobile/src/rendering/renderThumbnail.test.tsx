import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { createTestNote } from '../../test/fixtures';
import { createTextPdf } from '../../test/libraryFixtures';
import { buildStroke } from '../../test/strokeFixtures';
import { createTestServices } from '../../test/testServices';
import { getItemAt } from '../domain/collections';
import type { Page } from '../domain/entities/page';
import { templateLabels } from '../i18n/strings/templateLabels';
import { applyDocumentEdit } from '../services/documents/applyDocumentEdit';
import type { Services } from '../services/services';
import { decodeImage } from './clipImages';
import { renderThumbnail } from './renderThumbnail';

function renderPage(services: Services, page: Page, signal = new AbortController().signal) {
  return renderThumbnail(services, page, { labels: templateLabels.en, loadFonts: jest.fn(), signal });
}

async function drawAcrossCenter(services: Services, page: Page, omrSessionId: string | null = null) {
  const points = [0.2, 0.4, 0.6, 0.8].map((fraction) => ({ x: fraction * page.width, y: page.height / 2, p: 0.5 }));
  const stroke = buildStroke(page.id, { points, color: '#000000', width: 20, omrSessionId });
  await applyDocumentEdit(services, { documentId: page.documentId, before: {}, after: { strokes: [stroke] } });
}

function isCenterDark(bytes: Uint8Array) {
  const image = decodeImage(bytes);
  const pixelFormat = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return image.readPixels(image.width() >> 1, image.height() >> 1, pixelFormat)![0]! < 128;
}

test('draws ink over a PDF page', async () => {
  const services = await createTestServices();
  const page = getItemAt((await createTextPdf(services, ['enzyme'])).pages, 0);
  await drawAcrossCenter(services, page);
  expect(isCenterDark(await renderPage(services, page))).toBe(true);
});

test('omits the ink of an OMR attempt', async () => {
  const services = await createTestServices();
  const page = getItemAt((await createTestNote(services)).pages, 0);
  await drawAcrossCenter(services, page, 'attempt');
  expect(isCenterDark(await renderPage(services, page))).toBe(false);
});

test('draws the other ink of a page that has a damaged stroke', async () => {
  const services = await createTestServices();
  const page = getItemAt((await createTestNote(services)).pages, 0);
  const damagedStroke = { ...buildStroke(page.id), points: new Uint8Array(20) };
  await applyDocumentEdit(services, { documentId: page.documentId, before: {}, after: { strokes: [damagedStroke] } });
  await drawAcrossCenter(services, page);
  expect(isCenterDark(await renderPage(services, page))).toBe(true);
});

test('stops when its signal is aborted', async () => {
  const services = await createTestServices();
  const controller = new AbortController();
  const rendering = renderPage(services, getItemAt((await createTestNote(services)).pages, 0), controller.signal);
  controller.abort();
  await expect(rendering).rejects.toThrow('aborted');
});
