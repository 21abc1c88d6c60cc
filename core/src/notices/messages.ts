import { z } from 'zod';

/** The app creates this channel, and the server names it in each message. */
export const ANDROID_CHANNEL_ID = 'notices';

/** What travels with a notification, so that a tap opens the right screen. */
export const noticeSubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['streak', 'wordOfDay', 'achievement', 'league']) }),
  z.object({ kind: z.literal('favoriteDeck'), deckId: z.uuid() }),
]);

export type NoticeSubject = z.infer<typeof noticeSubjectSchema>;
export type NoticeWording = { title: string; body: string };
export type NoticeMessage = NoticeWording & { subject: NoticeSubject };
