import type { Dependencies } from '../dependencies';

export async function startNoticeJobs(_dependencies: Dependencies): Promise<void> {}
