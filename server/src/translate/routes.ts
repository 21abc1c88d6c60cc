import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function translateRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
