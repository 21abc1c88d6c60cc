import { z } from 'zod';

/** One route of the API, as both the app's client and the server see it. */
export type Contract = {
  method: 'get' | 'post' | 'delete';
  /** Each `:name` is filled from the input's field of that name. */
  path: string;
  access: 'public' | 'user' | 'pro';
  /** Travels as the JSON body, or as the query of a GET or an upload. */
  input: z.ZodType<object, object>;
  /** The body is a file's raw bytes. */
  upload?: true;
  /** Replaces `DEFAULT_MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Replaces the time that the app waits for a reply. */
  timeoutMs?: number;
  reply: z.ZodType | 'file';
};

export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/** For a route that waits on a model. */
export const MODEL_ROUTE_TIMEOUT_MS = 60_000;

/** The input or reply of a route that has none. */
export const nothing = z.object({});

/** Header names are lower case. */
export type FileReply = { bytes: Uint8Array; headers: Record<string, string> };

export type InputOf<C extends Contract> = z.output<C['input']>;
export type RequestOf<C extends Contract> = z.input<C['input']>;
export type ReplyOf<C extends Contract> = C['reply'] extends z.ZodType
  ? z.output<C['reply']>
  : FileReply;

export function inputTravelsInQuery(contract: Contract): boolean {
  return contract.method === 'get' || contract.upload === true;
}
