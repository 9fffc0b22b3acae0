import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelRequest {
  messages: { role: string; content: string | null; reasoning_content?: string }[];
  tools?: { function: { name: string } }[];
  stream?: boolean;
  stream_options?: { include_usage?: boolean };
  /** The request's header, not part of its body. */
  authorization?: string;
}

export interface ScriptedAnswer {
  /** A list is streamed piece by piece, each once it has resolved. */
  text?: string | (string | Promise<string>)[];
  reasoning?: string;
  /** A string is sent as the arguments as it is, so that it can be broken JSON. */
  calls?: [name: string, input: object | string][];
  /** Sent first, as they are, for the fields of one vendor. */
  deltas?: object[];
  /** Null leaves the usage out. */
  tokens?: number | null;
  finishReason?: string;
  /** Ends the stream before its last chunks: cleanly, by dropping the connection, or with an error chunk. */
  cut?: 'end' | 'drop' | 'error';
  /** Either of these makes it a plain JSON response. */
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type Script = (request: ModelRequest) => ScriptedAnswer | Promise<ScriptedAnswer>;

function callDeltas({ calls = [] }: ScriptedAnswer): object[] {
  return calls.flatMap(([name, input], index) => {
    const json = typeof input === 'string' ? input : JSON.stringify(input);
    const half = Math.floor(json.length / 2);
    return [
      { index, id: `call_${index}`, type: 'function', function: { name, arguments: json.slice(0, half) } },
      { index, function: { arguments: json.slice(half) } },
    ].map((call) => ({ tool_calls: [call] }));
  });
}

async function stream(
  request: ModelRequest,
  response: ServerResponse,
  answer: ScriptedAnswer,
): Promise<void> {
  const { text = [], reasoning, deltas = [], tokens = 500, finishReason = 'stop', cut } = answer;
  const send = (data: object) =>
    new Promise((sent) => response.write(`data: ${JSON.stringify(data)}\n\n`, sent));
  const sendDelta = (delta: object) => send({ choices: [{ index: 0, delta, finish_reason: null }] });

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  await sendDelta({ role: 'assistant', reasoning_content: reasoning });
  for (const delta of deltas) await sendDelta(delta);
  for (const piece of [text].flat()) await sendDelta({ content: await piece });
  for (const delta of callDeltas(answer)) await sendDelta(delta);
  if (cut === 'drop') return void response.destroy();
  if (cut === 'error') await send({ error: { message: 'The provider went away', code: 502 } });
  if (cut) return void response.end();

  await send({ choices: [{ index: 0, delta: {}, finish_reason: finishReason }] });
  if (tokens && request.stream_options?.include_usage)
    await send({
      choices: [],
      usage: { prompt_tokens: tokens - 10, completion_tokens: 10, total_tokens: tokens },
    });
  response.end('data: [DONE]\n\n');
}

/** A chat completions endpoint on loopback, which streams whatever it is scripted to. */
export class ScriptedModel {
  /** Calls that have been neither answered nor abandoned. */
  openCalls = 0;
  private script: Script = () => ({});
  private requests: ModelRequest[] = [];
  private readonly http = createServer((incoming, response) => {
    this.openCalls++;
    response.once('close', () => this.openCalls--);
    void json(incoming).then(
      async (sent) => {
        const request = { ...(sent as ModelRequest), authorization: incoming.headers.authorization };
        this.requests.push(request);
        const answer = await this.script(request);
        if (!answer.status && !answer.body) return stream(request, response, answer);
        const {
          status = 200,
          body = { error: { message: 'No' } },
          headers = { 'retry-after-ms': '1' },
        } = answer;
        response.writeHead(status, { 'content-type': 'application/json', ...headers });
        response.end(JSON.stringify(body));
      },
      () => response.destroy(),
    );
  });

  /** Returns the requests that the script gets, as they come. */
  answerWith(script: Script): ModelRequest[] {
    this.script = script;
    return (this.requests = []);
  }

  /** Gives these answers in turn, and then never answers. */
  play(...answers: ScriptedAnswer[]): ModelRequest[] {
    return this.answerWith(() => answers.shift() ?? new Promise(() => undefined));
  }

  /** Starts listening if it is not yet, and gives the settings that connect a server to it. */
  async settings(): Promise<{ MODEL_BASE_URL: string; MODEL_NAME: string }> {
    if (!this.http.listening) await once(this.http.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.http.address() as AddressInfo;
    return { MODEL_BASE_URL: `http://127.0.0.1:${port}/v1`, MODEL_NAME: 'scripted' };
  }

  close(): void {
    this.http.close().closeAllConnections();
  }
}

/** Holds back an answer, or a piece of its text, until it is opened. */
export function gate(): { opened: Promise<string>; open: (text?: string) => void } {
  let resolve: (text: string) => void;
  const opened = new Promise<string>((settle) => (resolve = settle));
  return { opened, open: (text = '') => resolve(text) };
}
