import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function proRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
