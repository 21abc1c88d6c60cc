import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function accountRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
