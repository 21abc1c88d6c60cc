import type { Dependencies } from '../dependencies';
import type { Route } from '../http/route';

export function noticeRoutes(_dependencies: Dependencies): Route[] {
  return [];
}
