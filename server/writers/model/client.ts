import { APIError, OpenAI } from 'openai';
import { z } from 'zod';

import { Refusal } from '../../refusal';
import type { Settings } from '../../settings';
import type { Listener } from '../writer';
import { createQueue } from './queue';

/** One call to the model. Users' words go in `data` alone, which is sent as JSON. */
export interface Prompt<Reply> {
  instructions: string;
  data: object;
  reply: z.ZodType<Reply>;
  mostTokens: number;
}

/** Resolves to every prompt's reply, or stops them all and rejects with a `Refusal`. */
export type AskModel = <Reply>(prompts: Prompt<Reply>[], asker: Listener) => Promise<Reply[]>;

const completionSchema = z.object({
  choices: z.array(
    z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string() }) }),
  ),
});

class Malformed extends Error {}

function replyIn<Reply>(completion: unknown, schema: z.ZodType<Reply>): Reply {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new Malformed('the reply holds no message');
  if (choice.finish_reason === 'length') throw new Malformed('the reply was cut short');
  try {
    return schema.parse(JSON.parse(choice.message.content));
  } catch {
    throw new Malformed('the reply does not fit its JSON schema');
  }
}

/** The model server's own words may quote the prompt, so they are left out. */
function causeOf(error: unknown): string {
  if (error instanceof Malformed) return error.message;
  if (error instanceof APIError && error.status) return `MODEL_URL answered ${error.status}`;
  return 'MODEL_URL gave no readable answer';
}

export function connectModel(baseURL: string, model: string, settings: Settings): AskModel {
  const queue = createQueue(settings);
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

  async function call<Reply>(prompt: Prompt<Reply>, signal: AbortSignal): Promise<Reply> {
    const completion = await client.chat.completions.create(
      {
        ...settings.MODEL_OPTIONS,
        model,
        stream: false,
        // Ollama ignores the newer max_completion_tokens.
        max_tokens: prompt.mostTokens,
        messages: [
          { role: 'system', content: prompt.instructions },
          { role: 'user', content: JSON.stringify(prompt.data) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(prompt.reply) },
        },
      },
      { signal },
    );
    return replyIn(completion, prompt.reply);
  }

  /** The one automatic retry happens here, where only the malformed part need be written again. */
  function callTwiceAtMost<Reply>(prompt: Prompt<Reply>, signal: AbortSignal): Promise<Reply> {
    return call(prompt, signal).catch((error: unknown) => {
      if (error instanceof Malformed) return call(prompt, signal);
      throw error;
    });
  }

  return (prompts, asker) =>
    queue(
      prompts.map((prompt) => (signal) => callTwiceAtMost(prompt, signal)),
      asker,
    ).catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal('modelFailed', causeOf(error));
    });
}
