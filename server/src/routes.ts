import { accountRoutes } from './accounts/routes';
import type { Dependencies } from './dependencies';
import { dictionaryRoutes } from './dictionary/routes';
import { healthRoutes } from './http/health';
import type { Route } from './http/route';
import { listeningRoutes } from './listening/routes';
import { noticeRoutes } from './notices/routes';
import { proRoutes } from './pro/routes';
import { progressRoutes } from './progress/routes';
import { pronunciationRoutes } from './pronunciation/routes';
import { scanRoutes } from './scan/routes';
import { speechRoutes } from './speech/routes';
import { storyRoutes } from './stories/routes';
import { syncRoutes } from './sync/routes';
import { translateRoutes } from './translate/routes';
import { tutorRoutes } from './tutor/routes';

const FEATURES: ((dependencies: Dependencies) => Route[])[] = [
  healthRoutes,
  accountRoutes,
  translateRoutes,
  dictionaryRoutes,
  speechRoutes,
  syncRoutes,
  progressRoutes,
  noticeRoutes,
  proRoutes,
  tutorRoutes,
  listeningRoutes,
  storyRoutes,
  pronunciationRoutes,
  scanRoutes,
];

export function allRoutes(dependencies: Dependencies): Route[] {
  return FEATURES.flatMap((routesOf) => routesOf(dependencies));
}
