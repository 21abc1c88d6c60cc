import type { Dependencies } from '../../server/src/dependencies';
import type { StandIn } from './stand-in';

export function accountsStandIn(_real: Dependencies): StandIn {
  return { report: {} };
}
