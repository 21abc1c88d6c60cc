import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

type Download = { modelUrl: string; files: string[]; folder: string; signal: AbortSignal };

function refusal({ status }: Response): Error {
  return Object.assign(new Error('The model hub refused a file.'), { status });
}

/** Models are retrained under the same file names, so all files must come from one revision. */
async function newestRevision({ modelUrl, files, signal }: Download): Promise<string> {
  const response = await fetch(`${modelUrl}/resolve/main/${files[0]}`, {
    method: 'HEAD',
    redirect: 'manual',
    signal,
  });
  if (response.status >= 400) throw refusal(response);
  return response.headers.get('x-repo-commit') ?? 'main';
}

/** Fetches a model's files from the hub. None appears in `folder` until all are whole. */
export async function downloadModel(download: Download): Promise<void> {
  const { modelUrl, files, folder, signal } = download;
  const revision = await newestRevision(download);
  await mkdir(folder, { recursive: true });
  const staging = await mkdtemp(join(folder, '.download-'));
  const staged = (file: string) => join(staging, encodeURIComponent(file));
  try {
    for (const file of files) {
      const response = await fetch(`${modelUrl}/resolve/${revision}/${file}`, { signal });
      if (!response.ok || !response.body) throw refusal(response);
      await pipeline(response.body, createWriteStream(staged(file)));
    }
    for (const file of files) {
      await mkdir(dirname(join(folder, file)), { recursive: true });
      await rename(staged(file), join(folder, file));
    }
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
