import { create, isAxiosError } from 'axios';
import { z } from 'zod';

export interface ModelAddress {
  /** The base of an OpenAI-compatible API, such as `http://127.0.0.1:8080/v1`. */
  url: string;
  /** Needed when the server lists more than one model. */
  name?: string;
  key?: string;
}

interface Question<Answer> {
  instructions: string;
  message: string;
  answer: z.ZodType<Answer>;
}

/** After decompression. */
const MAX_REPLY_BYTES = 256 * 1024;
/** Room for a model that thinks though asked not to, within a context of 4,096. */
const MAX_TOKENS = 3000;
/** Ollama reads the first; llama.cpp and vLLM the second. */
const NO_THINKING = { reasoning_effort: 'none', chat_template_kwargs: { enable_thinking: false } };
/** A server that does not know a model's thoughts from its answer sends both. */
const THOUGHTS = /^.*<\/think>/s;

const modelList = z.object({ data: z.array(z.object({ id: z.string() })) });
const choice = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completion = z.object({ choices: z.tuple([choice]) });

/** Errors are logged, and a parser's own message may quote what was said about a sleeper. */
function parseQuietly<Value>(schema: z.ZodType<Value>, json: string, what: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new Error(`The ${what} is not JSON of the expected shape`);
  }
}

type Ask = <Answer>(question: Question<Answer>, signal: AbortSignal) => Promise<Answer>;

export function createModelClient({ url, name, key }: ModelAddress): Ask {
  const http = create({
    baseURL: url,
    headers: key ? { Authorization: `Bearer ${key}` } : {},
    responseType: 'text',
    maxContentLength: MAX_REPLY_BYTES,
    // Sleep data goes to that address and no other.
    maxRedirects: 0,
    proxy: false,
  });

  async function findOnlyModel(signal: AbortSignal): Promise<string> {
    const listing = await http.get('models', { signal });
    const { data } = parseQuietly(modelList, listing.data, 'list of models');
    if (data.length !== 1) {
      throw new Error(`The server lists ${data.length} models: name one in COACH_MODEL`);
    }
    return data[0]!.id;
  }

  return async ({ instructions, message, answer }, signal) => {
    const schema = z.toJSONSchema(answer);
    const request = {
      model: name ?? (await findOnlyModel(signal)),
      max_tokens: MAX_TOKENS,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'comment', strict: true, schema },
      },
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: message },
      ],
    };
    const { data } = await http
      .post('chat/completions', { ...request, ...NO_THINKING }, { signal })
      .catch((error: Error) => {
        // Some versions of vLLM refuse an effort of `none`.
        if (!isAxiosError(error) || error.status !== 400) throw error;
        return http.post('chat/completions', request, { signal });
      });
    const [reply] = parseQuietly(completion, data, 'reply').choices;
    if (reply.finish_reason === 'length') throw new Error('The answer ran out of tokens');
    return parseQuietly(answer, (reply.message.content ?? '').replace(THOUGHTS, ''), 'answer');
  };
}
