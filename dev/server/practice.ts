import type { Dependencies } from '../../server/src/dependencies';
import { readLocalReceipt } from '../local-receipt';
import type { StandIn } from './stand-in';

export function practiceStandIn(_real: Dependencies): StandIn {
  return {
    replaces: { receipts: { verify: async (receipt) => readLocalReceipt(receipt) } },
    report: { Purchases: 'stand-in: free of charge, and every local receipt is accepted' },
  };
}
