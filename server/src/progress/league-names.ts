import { hash } from 'node:crypto';

// prettier-ignore
const QUALITIES = [
  'Amber', 'Bold', 'Brave', 'Breezy', 'Bright', 'Brisk', 'Calm', 'Cheery', 'Clever', 'Coral',
  'Curious', 'Dapper', 'Daring', 'Eager', 'Early', 'Gentle', 'Hardy', 'Jolly', 'Keen', 'Kind',
  'Lively', 'Lucky', 'Mellow', 'Merry', 'Misty', 'Nimble', 'Plucky', 'Quick', 'Snowy', 'Steady',
  'Sunny', 'Witty',
];

// prettier-ignore
const BIRDS = [
  'Avocet', 'Condor', 'Crane', 'Curlew', 'Dove', 'Eagle', 'Egret', 'Falcon', 'Finch', 'Flamingo',
  'Heron', 'Hoopoe', 'Ibis', 'Jay', 'Kestrel', 'Kiwi', 'Lark', 'Linnet', 'Macaw', 'Magpie',
  'Oriole', 'Osprey', 'Owl', 'Pelican', 'Penguin', 'Plover', 'Puffin', 'Raven', 'Robin', 'Sparrow',
  'Swan', 'Toucan',
];

/** A name such as "Plucky Heron 42", the same every week, that gives nothing about the user away. */
export function leagueNameOf(userId: string): string {
  const digest = hash('sha256', userId, 'buffer');
  const quality = QUALITIES[digest.readUInt8(0) % QUALITIES.length];
  const bird = BIRDS[digest.readUInt8(1) % BIRDS.length];
  return `${quality} ${bird} ${digest.readUInt16BE(2) % 100}`;
}
