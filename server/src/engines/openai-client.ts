import { OpenAI } from 'openai';

/** A client for a server of the operator's own. With no address it would call OpenAI's service. */
export function connectByAddress(address: string, key = 'none'): OpenAI {
  return new OpenAI({
    baseURL: address.replace(/(\/v1)?\/*$/, '/v1'),
    // Left unset, these three are read from the OPENAI_ variables and sent along.
    apiKey: key,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });
}
