import type { Dependencies } from '../dependencies';

export async function startLeagueJobs(_dependencies: Dependencies): Promise<void> {}
