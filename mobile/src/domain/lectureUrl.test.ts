import { getSiteName, parseLectureUrl } from './lectureUrl';

test.each([
  'https://lectures.example/watch?v=1',
  'lectures.example/watch?v=1',
  '  HTTPS://Lectures.Example/watch?v=1\n',
  '[생명과학 3강] https://lectures.example/watch?v=1 같이 들어요',
])('reads %j as an https URL', (text) => {
  expect(parseLectureUrl(text)).toEqual({ url: 'https://lectures.example/watch?v=1' });
});

test.each(['http://lectures.example', 'file:///documents/galpi.db', 'intent://lectures.example'])(
  'refuses the scheme of %j',
  (text) => {
    expect(parseLectureUrl(text)).toEqual({ problem: 'insecure' });
  },
);

test.each(['', 'enzymes', 'lecture 3.1', 'javascript:alert(1)', 'student@lectures.example'])(
  'reports %j as invalid',
  (text) => {
    expect(parseLectureUrl(text)).toEqual({ problem: 'invalid' });
  },
);

test('names a site by its host without www', () => {
  expect(getSiteName('https://www.lectures.example/watch?v=1')).toBe('lectures.example');
});

test('keeps a typed address whose query holds another URL', () => {
  const address = 'lectures.example/login?next=https://player.example/1';
  expect(parseLectureUrl(address)).toEqual({ url: `https://${address}` });
});
