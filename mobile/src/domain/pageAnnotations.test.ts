import { buildStroke } from '../../test/strokeFixtures';
import { NO_ANNOTATIONS } from './documentContent';
import { filterByOmrSession } from './pageAnnotations';

test.each([
  [null, [null]],
  ['second', [null, 'second']],
])('for omrSessionId %s keeps the ink of %j', (displayedSessionId, expectedSessionIds) => {
  const strokes = [null, 'first', 'second'].map((omrSessionId) => buildStroke('page', { omrSessionId }));
  const annotations = filterByOmrSession({ ...NO_ANNOTATIONS, strokes }, displayedSessionId);
  expect(annotations.strokes.map((stroke) => stroke.omrSessionId)).toEqual(expectedSessionIds);
});
