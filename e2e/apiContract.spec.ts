import { createHash } from 'node:crypto';
import { expect } from '@playwright/test';
import { createEmailAddress, createWrongCode } from './support/account';
import { BACKEND_NAMES, createSignedInClient, requestCode, test } from './support/contractBackends';

const LIFE_SCIENCE = { id: 'sample-life-science' };

function describeBody(body = new ArrayBuffer(0)) {
  return { size: body.byteLength, sha256: createHash('sha256').update(new Uint8Array(body)).digest('hex') };
}

for (const backendName of BACKEND_NAMES) {
  test.describe(`${backendName} accounts`, () => {
    test.use({ backendName });

    test('exchanges a code for a token and the normalised address', async ({ backend, guest }) => {
      const email = createEmailAddress();
      const code = await requestCode(backend, email);

      const { data } = await guest.POST('/auth/verify', { body: { email: ` ${email.toUpperCase()} `, code } });

      expect(data).toEqual({ token: expect.any(String), account: { id: expect.any(String), email } });
    });

    test('states the resend interval and the lifetime of a code', async ({ guest }) => {
      const { data, response } = await guest.POST('/auth/request-code', { body: { email: createEmailAddress() } });

      expect(response.status).toBe(202);
      expect(data).toEqual({ resendAfterSeconds: 60, expiresInSeconds: 600 });
    });

    test('names an invalid field', async ({ guest }) => {
      const { error } = await guest.POST('/auth/request-code', { body: { email: 'student' } });

      expect(error).toMatchObject({ code: 'invalid_request', fieldErrors: { email: [expect.any(String)] } });
    });

    test('throttles an immediate second code', async ({ backend, guest }) => {
      const email = createEmailAddress();
      await requestCode(backend, email);

      const { error, response } = await guest.POST('/auth/request-code', { body: { email } });

      expect(response.status).toBe(429);
      expect(error).toMatchObject({ code: 'throttled', retryAfterSeconds: expect.any(Number) });
    });

    test('accepts a code only once', async ({ backend, guest }) => {
      const email = createEmailAddress();
      const body = { email, code: await requestCode(backend, email) };
      await guest.POST('/auth/verify', { body });

      expect((await guest.POST('/auth/verify', { body })).error?.code).toBe('code_expired');
    });

    test('expires a code after 5 wrong attempts', async ({ backend, guest }) => {
      const email = createEmailAddress();
      const correctCode = await requestCode(backend, email);
      const errorCodes = [];

      for (const code of [...Array(5).fill(createWrongCode(correctCode)), correctCode]) {
        errorCodes.push((await guest.POST('/auth/verify', { body: { email, code } })).error?.code);
      }

      expect(errorCodes).toEqual([...Array(5).fill('invalid_code'), 'code_expired']);
    });

    test('signs out one device only', async ({ backend }) => {
      const email = createEmailAddress();
      const tablet = await createSignedInClient(backend, email);
      const phone = await createSignedInClient(backend, email);

      await tablet.POST('/auth/signout');

      expect((await tablet.GET('/papers')).response.status).toBe(401);
      expect((await phone.GET('/papers')).response.status).toBe(200);
    });

    test('signs out every device of a deleted account', async ({ backend }) => {
      const email = createEmailAddress();
      const tablet = await createSignedInClient(backend, email);
      const phone = await createSignedInClient(backend, email);

      await tablet.DELETE('/account');

      expect((await phone.GET('/papers')).response.status).toBe(401);
    });
  });

  test.describe(`${backendName} papers`, () => {
    test.use({ backendName });

    test('requires a token for the catalogue and its files', async ({ guest }) => {
      const params = { path: LIFE_SCIENCE };

      expect((await guest.GET('/papers')).error?.code).toBe('not_authenticated');
      expect((await guest.GET('/files/{id}.pdf', { params })).error?.code).toBe('not_authenticated');
      expect((await guest.GET('/files/explanations/{id}.pdf', { params })).error?.code).toBe('not_authenticated');
    });

    test('describes a paper with weights and numeric answers', async ({ student }) => {
      const { data } = await student.GET('/papers');

      expect(data).toContainEqual({
        id: 'sample-mathematics',
        title: '샘플 수능 수학',
        category: 'csat',
        year: 2026,
        questionCount: 10,
        choiceCount: 5,
        answerKey: [3, 4, 2, 5, 1, 3, 189, 0, 38, 45],
        questionPoints: [2, 2, 3, 3, 3, 4, 3, 3, 4, 4],
        numericQuestionNumbers: [7, 8, 9, 10],
        durationMinutes: 30,
        fileUrl: '/files/sample-mathematics.pdf',
        sizeBytes: expect.any(Number),
        fileSha256: expect.any(String),
      });
    });

    test('gives each elective its own page range', async ({ student }) => {
      const { data } = await student.GET('/papers', { params: { query: { q: '과학탐구' } } });

      expect(data).toMatchObject([
        { id: 'sample-chemistry', pageRanges: [{ firstPage: 2, lastPage: 2 }] },
        { id: 'sample-physics', pageRanges: [{ firstPage: 1, lastPage: 1 }] },
      ]);
    });

    for (const [query, expectedIds] of [
      [{ category: 'psat', year: 2025 }, ['sample-psat-data']],
      [{ q: 'SCIENCE 수능 life' }, ['sample-life-science']],
      [{ q: '수학'.normalize('NFD') }, ['sample-mathematics']],
      [{ q: '%' }, []],
    ] as const) {
      test(`filters by ${JSON.stringify(query)}`, async ({ student }) => {
        const { data } = await student.GET('/papers', { params: { query } });

        expect(data?.map((paper) => paper.id)).toEqual(expectedIds);
      });
    }

    test('answers 304 to the ETag of an unchanged catalogue', async ({ student }) => {
      const { response } = await student.GET('/papers');
      const header = { 'If-None-Match': String(response.headers.get('ETag')) };

      expect((await student.GET('/papers', { params: { header } })).response.status).toBe(304);
    });

    test('serves files of the listed size and SHA-256', async ({ student }) => {
      const paper = (await student.GET('/papers')).data?.find(({ id }) => id === LIFE_SCIENCE.id);
      const options = { params: { path: LIFE_SCIENCE }, parseAs: 'arrayBuffer' } as const;

      const questions = await student.GET('/files/{id}.pdf', options);
      const explanations = await student.GET('/files/explanations/{id}.pdf', options);

      expect(describeBody(questions.data)).toEqual({ size: paper?.sizeBytes, sha256: paper?.fileSha256 });
      expect(describeBody(explanations.data)).toEqual({
        size: paper?.explanationSizeBytes,
        sha256: paper?.explanationFileSha256,
      });
    });

    test('serves a range while If-Range matches', async ({ student }) => {
      const whole = await student.GET('/files/{id}.pdf', { params: { path: LIFE_SCIENCE }, parseAs: 'arrayBuffer' });
      const header = { Range: 'bytes=1-3', 'If-Range': String(whole.response.headers.get('ETag')) };

      const { data, response } = await student.GET('/files/{id}.pdf', {
        params: { path: LIFE_SCIENCE, header },
        parseAs: 'text',
      });

      expect(response.status).toBe(206);
      expect(response.headers.get('Content-Range')).toBe(`bytes 1-3/${whole.data?.byteLength}`);
      expect(data).toBe('PDF');
    });

    test('serves the whole file when If-Range is stale', async ({ student }) => {
      const params = { path: LIFE_SCIENCE, header: { Range: 'bytes=1-3', 'If-Range': '"stale"' } };

      expect((await student.GET('/files/{id}.pdf', { params, parseAs: 'blob' })).response.status).toBe(200);
    });

    test('answers 416 to a range beyond the file', async ({ student }) => {
      const params = { path: LIFE_SCIENCE, header: { Range: 'bytes=90000000-' } };

      expect((await student.GET('/files/{id}.pdf', { params })).response.status).toBe(416);
    });

    test('answers not_found for an unknown paper', async ({ student }) => {
      expect((await student.GET('/files/{id}.pdf', { params: { path: { id: 'unknown' } } })).error?.code).toBe(
        'not_found',
      );
    });
  });
}
