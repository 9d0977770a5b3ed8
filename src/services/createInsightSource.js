import { runWithTimeout } from '../utils/runWithTimeout';
import { truncateText } from '../utils/text';

/**
 * @typedef {object} InsightSource
 * @property {(request: { ranges: object, last10: object[] }) => Promise<string>} summarize
 *   Resolves to text of at most 600 characters. Rejects on any failure.
 */

const DEFAULT_TIMEOUT_MS = 25000;
const MAX_TOKEN_COUNT = 400;
const MAX_TEXT_LENGTH = 600;
const SYSTEM_PROMPT = [
  'You help a homeowner understand their pool water.',
  'The JSON holds target ranges and up to ten tests, oldest first.',
  'fc is free chlorine, tc total chlorine, ta total alkalinity, ch calcium hardness and cya stabilizer; all but ph are in ppm.',
  'In at most three plain sentences, describe the most useful trend and a habit that would help.',
  'Never give chemical amounts, and never call the water safe.',
].join(' ');

/** A reasoning block may lack its opening tag, or be cut off before its closing tag. */
function removeReasoning(text) {
  return text.split('</think>').pop().split('<think>')[0].trim();
}

/**
 * Adapts a server that speaks the chat-completions protocol.
 * @returns {InsightSource | null} null without `baseUrl`.
 */
export function createInsightSource({ baseUrl, model, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  if (!baseUrl) return null;

  async function requestSummary({ ranges, last10 }, signal) {
    const messages = [
      { role: 'system', content: SYSTEM_PROMPT },
      { role: 'user', content: JSON.stringify({ ranges, last10 }) },
    ];
    const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/v1/chat/completions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ model, messages, stream: false, max_tokens: MAX_TOKEN_COUNT }),
      credentials: 'omit',
      signal,
    });
    if (!response.ok) throw new Error(`Chat completion failed with status=${response.status}`);

    const completion = await response.json();
    const text = removeReasoning(completion.choices?.[0]?.message?.content ?? '');
    if (text === '') throw new Error('Chat completion has no text in choices[0].message.content');
    return truncateText(text, MAX_TEXT_LENGTH);
  }

  return {
    summarize: (request) => runWithTimeout((signal) => requestSummary(request, signal), timeoutMs),
  };
}
