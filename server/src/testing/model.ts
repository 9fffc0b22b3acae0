import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll } from 'vitest';

export interface ModelRequest {
  messages: { role: string; content: string | null; reasoning_content?: string }[];
  tools?: unknown[];
}

export interface ScriptedAnswer {
  text?: string;
  reasoning?: string;
  /** A string is sent as the arguments as it is, so that it can be broken JSON. */
  calls?: [name: string, input: object | string][];
  /** Null leaves the usage out. */
  tokens?: number | null;
  status?: number;
}

type Script = (request: ModelRequest) => ScriptedAnswer | Promise<ScriptedAnswer>;

function completion({ text, reasoning, calls, tokens = 500 }: ScriptedAnswer) {
  const toolCalls = calls?.map(([name, input], index) => ({
    id: `call_${index}`,
    type: 'function',
    function: { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) },
  }));
  const message = {
    role: 'assistant',
    content: text ?? null,
    reasoning_content: reasoning,
    tool_calls: toolCalls,
  };
  return {
    choices: [{ index: 0, message, finish_reason: 'stop' }],
    ...(tokens && { usage: { prompt_tokens: tokens - 10, completion_tokens: 10, total_tokens: tokens } }),
  };
}

/** A chat completions endpoint on loopback, which answers as the current test scripts it. */
export function useScriptedModel() {
  let script: Script = () => ({});
  let requests: ModelRequest[] = [];
  const http = createServer((request, response) => {
    void json(request).then(async (body) => {
      requests.push(body as ModelRequest);
      const answer = await script(body as ModelRequest);
      response.writeHead(answer.status ?? 200, { 'content-type': 'application/json', 'retry-after-ms': '1' });
      response.end(JSON.stringify(answer.status ? { error: { message: 'No' } } : completion(answer)));
    });
  });
  afterAll(() => void http.close().closeAllConnections());

  /** Returns the requests that the script gets, as they come. */
  function answerWith(next: Script) {
    script = next;
    return (requests = []);
  }
  return {
    answerWith,
    /** Gives these answers in turn, and then never answers. */
    play: (...answers: ScriptedAnswer[]): ModelRequest[] =>
      answerWith(() => answers.shift() ?? new Promise(() => undefined)),
    async settings() {
      await once(http.listen(0, '127.0.0.1'), 'listening');
      return {
        MODEL_BASE_URL: `http://127.0.0.1:${(http.address() as AddressInfo).port}/v1`,
        MODEL_NAME: 'scripted',
      };
    },
  };
}
