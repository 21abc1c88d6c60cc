import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function dictionaryRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
