import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { inputTravelsInQuery, type Contract } from '@wordwren/core';

function asText(value: unknown) {
  return (typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed();
}

/** A list becomes a repeated name. */
function toQuery(input: object) {
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  return new URLSearchParams(
    given.flatMap(([name, value]) => [value].flat().map((item) => [name, asText(item)])),
  );
}

/** Lays out input as the app's client does, but without checking it. */
export function toRequest(contract: Contract, input = {}, file?: Buffer) {
  const { method } = contract;
  // An empty segment would name another route.
  const path = contract.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(asText(input[name]) || ' '),
  );
  return inputTravelsInQuery(contract)
    ? { method, path: `${path}?${toQuery(input)}`, body: file }
    : { method, path, body: JSON.stringify(input) };
}

/** Sends the path and the body byte for byte. */
export async function send(url: string, { method, path, body = '', headers = {}, token = '' }) {
  const sending = request(url, { method, path, headers, agent: false });
  sending.setHeader('content-length', Buffer.byteLength(body));
  // Otherwise a refusal that comes before the whole body is sent would close the connection.
  sending.setHeader('connection', 'keep-alive');
  if (token) sending.setHeader('authorization', `Bearer ${token}`);

  const [response] = await once(sending.end(body), 'response');
  const reply = await text(response);
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return { status: response.statusCode, body: isJson ? JSON.parse(reply) : reply };
}
