import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function listeningRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
