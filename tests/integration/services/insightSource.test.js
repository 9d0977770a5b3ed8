import { once } from 'node:events';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

import { createInsightSource } from '../../../src/services/createInsightSource';

const REQUEST = { ranges: { ph: { min: 7.2, max: 7.8 } }, last10: [{ ph: 7.4 }] };

let server;

beforeEach(() => {
  jest.useRealTimers();
  // The presets replace fetch with one that needs a phone, so Node's own is put back.
  global.fetch = runInThisContext('fetch');
});

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

async function startSource(handleRequest, timeoutMs) {
  server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createInsightSource({
    baseUrl: `http://127.0.0.1:${server.address().port}/`,
    model: 'test-model',
    timeoutMs,
  });
}

function createCompletion(content) {
  return JSON.stringify({ choices: [{ message: { content } }] });
}

test('there is no source without an address', () => {
  expect(createInsightSource({ baseUrl: undefined, model: 'test-model' })).toBeNull();
});

test('posts the request as a chat completion', async () => {
  let receivedRequest;
  const source = await startSource(async (request, response) => {
    receivedRequest = { method: request.method, url: request.url, body: await readJson(request) };
    response.end(createCompletion('Steady.'));
  });

  await source.summarize(REQUEST);

  expect(receivedRequest).toEqual({
    method: 'POST',
    url: '/v1/chat/completions',
    body: {
      model: 'test-model',
      stream: false,
      max_tokens: 400,
      messages: [
        { role: 'system', content: expect.any(String) },
        { role: 'user', content: JSON.stringify(REQUEST) },
      ],
    },
  });
});

test.each(['Steady.', '<think>Hmm.</think>\n\nSteady.', 'Hmm.</think>Steady.'])(
  'returns only the answer of %j',
  async (content) => {
    const source = await startSource((request, response) =>
      response.end(createCompletion(content)),
    );

    expect(await source.summarize(REQUEST)).toBe('Steady.');
  },
);

test.each([
  ['an error status', 500, createCompletion('Steady.'), /status=500/],
  ['empty text', 200, createCompletion(' '), /no text/],
  ['unfinished reasoning', 200, createCompletion('<think>Hmm'), /no text/],
  ['a body without choices', 200, '{}', /no text/],
  ['a malformed body', 200, '<html>', /JSON/],
])('rejects %s', async (title, status, body, expectedMessage) => {
  const source = await startSource((request, response) => response.writeHead(status).end(body));

  await expect(source.summarize(REQUEST)).rejects.toThrow(expectedMessage);
});

test('rejects when the server never answers', async () => {
  const source = await startSource(() => {}, 50);

  await expect(source.summarize(REQUEST)).rejects.toThrow('timeoutMs=50');
});
