import type { Turn, tutorMessageContract } from '@wordwren/core';

import { inTransaction } from '../database/pool';
import type { Dependencies } from '../dependencies';
import type { Call } from '../http/route';
import { requireModel } from '../practice/ask-for-learner';
import { reserveFreeMessage } from './allowance';
import { findSetting, findTurn, readTurns, storeTurn } from './conversations';
import { REMEMBERED_TURNS, writeReply } from './write-reply';

/** The turn, its XP and the free message that it uses are stored together or not at all. */
export async function answerMessage(
  dependencies: Dependencies,
  {
    user,
    input: { id, conversationId, scenario, text },
    signal,
  }: Call<typeof tutorMessageContract>,
): Promise<Turn> {
  const { db, clock, progress } = dependencies;
  const model = requireModel(dependencies.modelServer);
  const [answered, begun, history] = await Promise.all([
    findTurn(db, user.id, id),
    findSetting(db, user.id, conversationId),
    readTurns(db, user.id, conversationId, REMEMBERED_TURNS),
  ]);
  if (answered) return answered;

  const setting = begun ?? {
    id: conversationId,
    scenario,
    lang: user.targetLang,
    nativeLang: user.nativeLang,
  };
  const reservation = user.isPro ? null : await reserveFreeMessage(dependencies, user, id);
  try {
    const reply = await writeReply(model, { setting, level: user.level, history, text, signal });
    return await inTransaction(db, async (tx) => {
      const turn = await storeTurn(tx, {
        userId: user.id,
        setting,
        turn: { id, text, reply },
        now: clock.now(),
      });
      await reservation?.spend(tx);
      await progress.awardXp(tx, user, { source: 'tutor', id });
      return turn;
    });
  } catch (error) {
    await reservation?.release();
    throw error;
  }
}
