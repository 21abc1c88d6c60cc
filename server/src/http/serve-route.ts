import { promisify } from 'node:util';

import {
  DEFAULT_MAX_BODY_BYTES,
  inputTravelsInQuery,
  type Contract,
  type FileReply,
} from '@wordwren/core';
import express, { type Request, type RequestHandler, type Response } from 'express';

import { findCaller, type Caller } from '../accounts/sign-ins';
import { isDatabaseOutage } from '../database/outage';
import type { Infrastructure } from '../infrastructure';
import { ApiError } from './api-error';
import { networkOf } from './network-of';
import type { Route } from './route';

const MAX_FAULTS_NAMED = 3;

async function admit(
  { db, clock }: Infrastructure,
  { access }: Contract,
  request: Request,
): Promise<Caller | null> {
  if (access === 'public') return null;
  const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const caller = token ? await findCaller(db, token, clock.now()) : null;
  if (!caller) throw new ApiError('unauthenticated', 'Sign in to continue.');
  if (access === 'pro' && !caller.user.isPro)
    throw new ApiError('pro_required', 'This needs Wordwren Pro.');
  return caller;
}

function parseInput(contract: Contract, request: Request): object {
  const fields = inputTravelsInQuery(contract)
    ? request.query
    : (request.body as object | undefined);
  if (Array.isArray(fields)) throw new ApiError('invalid_request', 'The body must be an object.');
  const result = contract.input.safeParse({ ...fields, ...request.params });
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, MAX_FAULTS_NAMED)
    .map(({ path, message }) => `${path.join('.') || 'input'}: ${message}`);
  throw new ApiError('invalid_request', faults.join('; '));
}

function whenCallerLeaves(response: Response): AbortSignal {
  const controller = new AbortController();
  response.on('close', () => {
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}

function sendReply(contract: Contract, response: Response, reply: unknown): void {
  if (contract.reply === 'file') {
    const file = reply as FileReply;
    response.set(file.headers).end(file.bytes);
  } else {
    response.json(reply);
  }
}

/** Every route checks the token, then Pro, then the rate, and only then reads the body. */
export function serveRoute(
  infrastructure: Infrastructure,
  { contract, perMinute, handle }: Route,
): RequestHandler {
  const rateLimit = {
    name: `${contract.method} ${contract.path}`,
    attempts: perMinute,
    seconds: 60,
  };
  const bodyOptions = { type: () => true, limit: contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES };
  const readBody = promisify(
    contract.upload ? express.raw(bodyOptions) : express.json(bodyOptions),
  );

  return async (request, response) => {
    const signal = whenCallerLeaves(response);
    const caller = await admit(infrastructure, contract, request);
    await infrastructure.rateLimiter.spend(
      rateLimit,
      caller?.user.id ?? networkOf(request.ip ?? ''),
    );
    await readBody(request, response);

    const input = parseInput(contract, request);
    const bytes: unknown = contract.upload && (request.body ?? Buffer.alloc(0));
    try {
      // `route` has matched the handler to this contract.
      sendReply(contract, response, await handle({ ...caller, input, bytes, signal } as never));
    } catch (error) {
      // A write fails if its account or sign-in has ended meanwhile, and that is the caller's 401.
      const isExplained = error instanceof ApiError || isDatabaseOutage(error);
      if (!isExplained) await admit(infrastructure, contract, request);
      throw error;
    }
  };
}
