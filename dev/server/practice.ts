import type { Dependencies } from '../../server/src/dependencies';
import type { ReceiptVerifier } from '../../server/src/pro/receipt-verifier';
import { readLocalReceipt } from '../local-receipt';
import { createScriptedModel } from './scripted-model/scripted-model';
import type { StandIn } from './stand-in';

const acceptingVerifier: ReceiptVerifier = { verify: async (receipt) => readLocalReceipt(receipt) };

/** The translator and the dictionary were built with the real model server, and never see this one. */
export function practiceStandIn({ modelServer }: Dependencies): StandIn {
  return {
    replaces: { receipts: acceptingVerifier, modelServer: modelServer ?? createScriptedModel() },
    report: {
      'Tutor, listening, stories': modelServer
        ? 'the model server'
        : 'stand-in: scripted replies (set MODEL_SERVER_URL for real ones)',
      Purchases: 'stand-in: free of charge, and every local receipt is accepted',
    },
  };
}
