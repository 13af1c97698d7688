import { APIError, OpenAI } from 'openai';
import { z } from 'zod';

import { parseJson } from '@/types/json';

import { Refusal } from '../../refusal';
import type { Settings } from '../../settings';
import type { Fault } from './check';

/** One call to the model. Users' words go in `data` alone, which is sent as JSON. */
export interface Prompt<Reply> {
  instructions: string;
  data: object;
  /** The reply is an object with this one key. */
  key: string;
  reply: z.ZodType<Reply>;
  faultsIn(reply: Reply): Fault[];
}

export interface Attempt<Reply> {
  /** Absent unless it is whole and fits its schema. */
  reply?: Reply;
  faults: Fault[];
  /** Why it cannot be shown, in words for the log and the model. They quote nothing. */
  flaw?: string;
  /** As the model server counts them, if it does. */
  tokens?: { prompt_tokens: number; completion_tokens: number };
}

export type Model = <Reply>(prompt: Prompt<Reply>, signal: AbortSignal) => Promise<Attempt<Reply>>;

const MOST_TOKENS = 900;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish() }),
    }),
  ),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .optional()
    .catch(undefined),
});

function examine<Reply>(
  completion: unknown,
  prompt: Prompt<Reply>,
  schema: z.ZodType<Record<string, Reply>>,
): Attempt<Reply> {
  const { choices: [choice] = [], usage: tokens } =
    completionSchema.safeParse(completion).data ?? {};
  const unread = (flaw: string): Attempt<Reply> => ({ faults: [], flaw, tokens });
  if (!choice) return unread('the reply holds no message');
  if (choice.finish_reason === 'length') return unread('the reply was cut short');
  const reply = schema.safeParse(parseJson(choice.message.content ?? '')).data?.[prompt.key];
  if (!reply) return unread('the reply does not fit its JSON schema');
  const faults = prompt.faultsIn(reply);
  const flaw = faults.length > 0 ? `the reply has a wrong ${faults.join(', ')}` : undefined;
  return { reply, faults, flaw, tokens };
}

/** The model server's own words may quote the prompt, so they are left out. */
function causeOf(error: unknown): string {
  if (!(error instanceof APIError && error.status)) return 'MODEL_URL gave no readable answer';
  const advice = error.status === 400 ? ': check MODEL_OPTIONS and the size of its context' : '';
  return `MODEL_URL answered ${error.status}${advice}`;
}

export function connectModel(baseURL: string, model: string, settings: Settings): Model {
  // The client would otherwise take a key, an account and a log level from OPENAI_ variables.
  const client = new OpenAI({
    baseURL,
    apiKey: settings.MODEL_KEY ?? 'none',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    fetchOptions: { redirect: 'error' },
  });

  return async (prompt, signal) => {
    const schema = z.object({ [prompt.key]: prompt.reply });
    const completion = await client.chat.completions
      .create(
        {
          ...settings.MODEL_OPTIONS,
          model,
          stream: false,
          // Ollama ignores the newer max_completion_tokens.
          max_tokens: MOST_TOKENS,
          messages: [
            { role: 'system', content: prompt.instructions },
            { role: 'user', content: JSON.stringify(prompt.data) },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(schema) },
          },
        },
        { signal },
      )
      .catch((error: unknown) => {
        signal.throwIfAborted();
        throw new Refusal('modelFailed', causeOf(error));
      });
    return examine(completion, prompt, schema);
  };
}
