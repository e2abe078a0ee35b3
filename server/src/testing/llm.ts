import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * A stand-in for an OpenAI-compatible server: pass its `env` to a test server. Set `reply` to a fixed
 * string, to an HTTP status, or to a function of the user's text that gives either or a whole response body.
 */
export async function startLlm(reply: unknown = 'A fixed answer') {
  const llm = { reply, requests: [] };
  const http = createServer(async (request, response) => {
    const body = await json(request);
    llm.requests.push({ url: request.url, headers: request.headers, ...body });
    const { text } = JSON.parse(body.messages.at(-1).content);
    const answer = await (typeof llm.reply === 'function' ? llm.reply(text) : llm.reply);
    if (typeof answer === 'number') return response.writeHead(answer).end();
    const choices = [{ message: { role: 'assistant', content: answer }, finish_reason: 'stop' }];
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(typeof answer === 'string' ? { choices } : answer));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(llm, {
    env: { LLM_URL: `http://127.0.0.1:${http.address().port}/v1`, LLM_MODEL: 'stand-in' },
    stop() {
      http.close();
      http.closeAllConnections();
    },
  });
}
