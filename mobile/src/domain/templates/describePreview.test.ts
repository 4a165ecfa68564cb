import { templateLabels } from '../../i18n/strings';
import { PAPER_DIMENSIONS } from '../entities/page';
import { describePreview } from './describePreview';

test.each([86, 149, 298, 447])('spaces the rules evenly on whole pixels at a width of %i px', (widthPx) => {
  const { lines, width } = describePreview({ templateId: 'lined', ...PAPER_DIMENSIONS.A4 }, templateLabels.en, widthPx);
  const positionsPx = lines.map((line) => (line.start.y * widthPx) / width);
  const gapsPx = positionsPx.slice(1).map((position, index) => (position - positionsPx[index]!).toFixed(3));
  expect([...new Set(gapsPx)]).toEqual([expect.stringMatching(/\.000$/)]);
});
