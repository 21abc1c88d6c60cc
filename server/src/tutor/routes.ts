import {
  conversationContract,
  conversationsContract,
  practiceStatusContract,
  tutorMessageContract,
} from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';
import { freeMessagesLeft } from './allowance';
import { answerMessage } from './answer-message';
import { findSetting, listConversations, readTurns } from './conversations';

const MESSAGES_PER_MINUTE = 40;

export function tutorRoutes(dependencies: Dependencies): Route[] {
  const { db, modelServer } = dependencies;
  return [
    route(practiceStatusContract, async ({ user }) => ({
      hasModel: modelServer !== null,
      freeMessagesLeft: await freeMessagesLeft(dependencies, user.id),
    })),

    route(conversationsContract, async ({ user }) => ({
      conversations: await listConversations(db, user.id),
    })),

    route(conversationContract, async ({ user, input }) => {
      const [setting, turns] = await Promise.all([
        findSetting(db, user.id, input.id),
        readTurns(db, user.id, input.id),
      ]);
      return {
        lang: setting?.lang ?? user.targetLang,
        nativeLang: setting?.nativeLang ?? user.nativeLang,
        turns,
      };
    }),

    route(tutorMessageContract, (call) => answerMessage(dependencies, call), {
      perMinute: MESSAGES_PER_MINUTE,
    }),
  ];
}
