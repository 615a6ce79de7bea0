// Refusals that Fastify and its plugins make before any handler runs.
import { expect, test } from 'vitest';
import { studioForTest } from '../testing/forTest';

const JSON_BODY = { 'content-type': 'application/json' };
const post = (payload, headers = JSON_BODY) => ({
  method: 'POST',
  url: '/auth/otp/verify',
  payload,
  headers,
});
const signIn = (role) => JSON.stringify({ contact: 'ana@example.com', code: '000000', role });

const REQUESTS = [
  [post('{"contact":'), 400, /not valid JSON/, '요청 본문이 비어 있거나 올바른 JSON이 아닙니다.'],
  [post(''), 400, /is empty/, '요청 본문이 비어 있거나 올바른 JSON이 아닙니다.'],
  [
    post('{}', { ...JSON_BODY, 'content-length': '9' }),
    400,
    /Content-Length/,
    '요청 본문의 길이가 헤더에 적힌 길이와 다릅니다.',
  ],
  [
    post('<a/>', { 'content-type': 'text/xml' }),
    415,
    /application\/json/,
    '요청 본문은 JSON으로 보내고, 헤더의 콘텐츠 유형도 JSON으로 지정해 주세요.',
  ],
  [post(signIn('x'.repeat(300_000))), 413, /256 KB/, '요청이 최대 크기인 256KB를 넘습니다.'],
  [post(signIn('coach')), 400, /one of: consumer, member/, '역할은 정해진 4가지 값 중 하나여야 합니다.'],
  [{ url: '/nowhere' }, 404, /nothing at this address/, '존재하지 않는 주소입니다.'],
  [{ url: '/facilities/%E0' }, 400, /malformed/, '주소 형식이 잘못되었거나 너무 깁니다.'],
];

async function refusalOf({ app }, request, language) {
  const answer = await app.inject({
    ...request,
    headers: { ...request.headers, 'accept-language': language },
  });
  return [answer.statusCode, answer.json().message];
}

test('a request that cannot be read is refused with its cause, in the reader’s language', async () => {
  const studio = await studioForTest();
  for (const [request, status, english, korean] of REQUESTS) {
    expect(await refusalOf(studio, request, 'en')).toEqual([status, expect.stringMatching(english)]);
    expect(await refusalOf(studio, request, 'ko')).toEqual([status, korean]);
  }
});

test('so is one over the limit of requests', async () => {
  const studio = await studioForTest({ rateLimit: 1 });
  await studio.app.inject('/me');
  expect(await refusalOf(studio, { url: '/me' }, 'ko')).toEqual([
    429,
    '시도 횟수가 너무 많습니다. 1분 후에 다시 시도해 주세요.',
  ]);
});
