import { count } from './common';

const changes = (amount: number) => count(amount, 'change', 'changes');

export const sync = {
  phases: {
    signedOut: (waiting: number) =>
      waiting > 0 ? `Sign in again to sync ${changes(waiting)}` : 'Sign in again to sync',
    offline: (waiting: number) =>
      waiting > 0 ? `Offline · ${changes(waiting)} waiting to sync` : 'Offline · sync is paused',
    firstSync: () => 'Downloading your cards and reviews',
    refused: (refused: number) => `${changes(refused)} refused by the server, and kept here`,
    waiting: (waiting: number) => `${changes(waiting)} waiting to sync`,
    synced: () => 'All changes synced',
  },
  refusal: 'The server refused some changes.',
  refusalDetail: 'They are safe on this device.',
};
