import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function syncRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
