import { parseCodeInput, parseEmail } from './signInInput';

test.each([' Student@Example.com ', 'ｓｔｕｄｅｎｔ＠example.com', 'student@example.com\n'])(
  'normalises the address %j',
  (text) => {
    expect(parseEmail(text)).toBe('student@example.com');
  },
);

test.each(['', 'student', 'student@example', 'a b@example.com'])('rejects the address %j', (text) => {
  expect(parseEmail(text)).toBeNull();
});

test.each(['482915', '482 915', '482-915', '４８２９１５', 'Valid for 10 minutes: 482915.', '코드는 482915입니다'])(
  'reads the pasted code %j',
  (text) => {
    expect(parseCodeInput(text, '')).toBe('482915');
  },
);

test('appends a typed digit', () => {
  expect(parseCodeInput('482915', '48291')).toBe('482915');
});

test('removes the last digit of a full code on backspace', () => {
  expect(parseCodeInput('48291', '482915')).toBe('48291');
});

test('replaces typed digits with a pasted code', () => {
  expect(parseCodeInput('12482915', '12')).toBe('482915');
});

test('starts a new code when a digit follows a full one', () => {
  expect(parseCodeInput('4829157', '482915')).toBe('7');
});
