import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function speechRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
