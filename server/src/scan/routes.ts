import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function scanRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
