import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function progressRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
