import express from 'express';
import { onTestFinished } from 'vitest';

import { startLoopbackServer } from './loopback-server';

export function completion(content: string | null, finishReason = 'stop') {
  return { choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] };
}

/** Serves the chat route of llama.cpp, Ollama and vLLM until the test ends. */
export async function startMockModelServer(respond) {
  const requests = [];
  const server = await startLoopbackServer(
    express().post('/v1/chat/completions', express.json(), (request, response) => {
      requests.push(request);
      respond(response, request.body);
    }),
  );
  onTestFinished(server.close);
  return { ...server, requests };
}
