import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function pronunciationRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
