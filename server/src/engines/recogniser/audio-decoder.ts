import type { Infrastructure } from '../../infrastructure';
import { createProcessPool, type ProcessPool } from '../process-pool';
import type decodeSpeech from './decoder-worker';

export type AudioDecoder = ProcessPool<typeof decodeSpeech>;

export function createAudioDecoder(host: Pick<Infrastructure, 'log' | 'onClose'>): AudioDecoder {
  return createProcessPool<typeof decodeSpeech>(host, {
    name: 'audio decoder',
    worker: new URL('./decoder-worker.ts', import.meta.url),
    timeoutMs: 30_000,
    maxWaiting: 16,
  });
}
