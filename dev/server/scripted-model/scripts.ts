import type { Scenario } from '@wordwren/core';

// Every string here is one or more starter dictionary ids, so a script plays in all its languages.

/** The tutor's lines, which come round again after the last. */
export const TUTOR_LINES: Record<Scenario, string[]> = {
  cafe: ['p2 s135', 'p17 s126', 'p77 s28', 'p25 s36', 'p6 p20 s142'],
  hotel: ['p3 p13 s149', 'p5 s137', 's68 s73', 'p17 s46', 's56 p20'],
  'free-talk': ['s1 p10', 'p12 s19 p14', 's53 p71', 's140 p26', 's144 p8'],
};

/** What the learner's first message is "corrected" to. */
export const OPENERS: Record<Scenario, string> = { cafe: 'p72', hotel: 'p61', 'free-talk': 'p34' };

/** Each set is three sentences, with the word of each that its question leaves out. */
export const LISTENING_SETS = [
  [
    { sentence: 's134', right: 'bread', wrong: 'milk cheese fruit' },
    { sentence: 's20', right: 'soup', wrong: 'rice meat chicken' },
    { sentence: 's34', right: 'garden', wrong: 'valley village forest' },
  ],
  [
    { sentence: 's46', right: 'taxi', wrong: 'bus car bicycle' },
    { sentence: 's45', right: 'suitcase', wrong: 'bag table mirror' },
    { sentence: 's137', right: 'table', wrong: 'bed chair carpet' },
  ],
];

export type ScriptedPassage = { text: string; choices?: Record<string, ScriptedPassage> };

export const STORY: { title: string; opening: ScriptedPassage } = {
  title: 'p21',
  opening: {
    text: 'p59 s52 s46',
    choices: {
      p43: {
        text: 's54 s16 s56',
        choices: { s144: { text: 's70 s74 p90' }, p69: { text: 's36 s29 p78' } },
      },
      p39: {
        text: 's47 s129 s40',
        choices: { p52: { text: 's51 s103 s105' }, p19: { text: 's125 s73 p4' } },
      },
    },
  },
};
