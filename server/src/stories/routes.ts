import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function storyRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
