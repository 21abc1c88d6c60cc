import {
  noticeSubjectSchema,
  streakReminderWording,
  type NoticeMessage,
  type NoticeWording,
  type ProfileLanguages,
} from '@wordwren/core';

import { wordOfDay } from '../dictionary/starter/word-of-day';
import type { DailyNotice, News } from './kinds';

const ENGLISH = {
  wordOfDay: 'Word of the day',
  achievement: { title: 'New achievement unlocked', body: 'Come and see what you have earned.' },
  newCards: (count: number) =>
    `${count === 1 ? '1 new card was' : `${count} new cards were`} added on another device.`,
  rank: (rank: number) => `You finished the week at number ${rank}`,
  outcomes: { promoted: 'You move up to', stayed: 'You stay in', demoted: 'You move down to' },
  tiers: {
    bronze: 'the Bronze league',
    silver: 'the Silver league',
    gold: 'the Gold league',
    diamond: 'the Diamond league',
  },
};

const SPANISH: typeof ENGLISH = {
  wordOfDay: 'Palabra del día',
  achievement: { title: 'Nuevo logro desbloqueado', body: 'Ven a ver lo que has conseguido.' },
  newCards: (count) =>
    `Se ${count === 1 ? 'ha añadido 1 tarjeta' : `han añadido ${count} tarjetas`} en otro dispositivo.`,
  rank: (rank) => `Has acabado la semana en el puesto ${rank}`,
  outcomes: { promoted: 'Subes a', stayed: 'Sigues en', demoted: 'Bajas a' },
  tiers: {
    bronze: 'la Liga Bronce',
    silver: 'la Liga Plata',
    gold: 'la Liga Oro',
    diamond: 'la Liga Diamante',
  },
};

function wordingOf(
  notice: News | DailyNotice,
  { nativeLang, targetLang }: ProfileLanguages,
): NoticeWording {
  const text = nativeLang === 'es' ? SPANISH : ENGLISH;
  switch (notice.kind) {
    case 'streak':
      return streakReminderWording(nativeLang);
    case 'wordOfDay': {
      const entry = wordOfDay(notice.date, { lang: targetLang, targetLang: nativeLang });
      return { title: `${text.wordOfDay}: ${entry.word}`, body: entry.translation };
    }
    case 'achievement':
      return text.achievement;
    case 'league':
      return {
        title: text.rank(notice.rank),
        body: `${text.outcomes[notice.outcome]} ${text.tiers[notice.tier]}.`,
      };
    case 'favoriteDeck':
      return { title: notice.deckName, body: text.newCards(notice.newCards) };
  }
}

export function toMessage(notice: News | DailyNotice, reader: ProfileLanguages): NoticeMessage {
  return { ...wordingOf(notice, reader), subject: noticeSubjectSchema.parse(notice) };
}
