import {
  errorReplySchema,
  inputTravelsInQuery,
  type Contract,
  type FileReply,
  type ReplyOf,
} from '@wordwren/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiFailure, type Api } from './api';

const DEFAULT_TIMEOUT_MS = 20_000;

type Options = {
  baseUrl: string;
  getToken: () => string | null;
  onTokenRefused: (token: string) => void;
};

function toRequest(contract: Contract, input: object, bytes?: Uint8Array): AxiosRequestConfig {
  const fields = input as Record<string, string>;
  return {
    method: contract.method,
    url: contract.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(String(fields[name])),
    ),
    responseType: contract.reply === 'file' ? 'arraybuffer' : 'json',
    // axios sends a view's whole buffer, so it gets a copy of just these bytes.
    ...(inputTravelsInQuery(contract)
      ? { params: input, data: bytes && new Uint8Array(bytes).buffer }
      : { data: input }),
  };
}

function toReply(contract: Contract, { data, headers }: AxiosResponse): unknown {
  if (contract.reply === 'file') {
    return { bytes: new Uint8Array(data), headers: { ...headers } as FileReply['headers'] };
  }
  const reply = contract.reply.safeParse(data);
  // Something else answered, such as a Wi-Fi login page.
  if (!reply.success) throw new ApiFailure('unreachable');
  return reply.data;
}

function toRefusal({ data, headers }: AxiosResponse): ApiFailure {
  // A file route's refusal is JSON too, but was asked for as bytes.
  const isUnparsed = data?.byteLength > 0 && String(headers['content-type']).includes('json');
  const reply = errorReplySchema.safeParse(
    isUnparsed ? JSON.parse(new TextDecoder().decode(data)) : data,
  );
  return new ApiFailure(
    reply.data?.error.code ?? 'unavailable',
    Number(headers['retry-after']) || undefined,
  );
}

function failUnanswered(error: unknown): never {
  if (axios.isCancel(error)) throw new ApiFailure('cancelled');
  throw new ApiFailure(
    axios.isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
  );
}

export function createHttpApi({ baseUrl, getToken, onTokenRefused }: Options): Api {
  const http = axios.create({
    baseURL: baseUrl,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    async call(contract, input, { signal, bytes, timeoutMs } = {}) {
      const timeout = timeoutMs ?? contract.timeoutMs ?? DEFAULT_TIMEOUT_MS;
      const token = contract.access === 'public' ? null : getToken();
      const headers = {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(bytes && { 'Content-Type': 'application/octet-stream' }),
      };
      const response = await http
        .request({ ...toRequest(contract, input, bytes), headers, signal, timeout })
        .catch(failUnanswered);
      if (response.status === 200) return toReply(contract, response) as ReplyOf<typeof contract>;

      const refusal = toRefusal(response);
      if (token && refusal.code === 'unauthenticated') onTokenRefused(token);
      throw refusal;
    },
  };
}
