import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function tutorRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
