import { createAudioPlayer, type AudioStatus } from 'expo-audio';

/** Resolves when the file has been heard, or the signal has stopped it. */
export async function playFile(uri: string, rate: number, signal: AbortSignal): Promise<void> {
  // Otherwise iOS closes the audio session after a pause, ending a recording that has just begun.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let hasStarted = false;

  try {
    await new Promise<void>((resolve, reject) => {
      function follow({ error, didJustFinish, isLoaded }: Partial<AudioStatus>): void {
        if (error) return reject(new Error(error));
        if (didJustFinish) return resolve();
        if (!isLoaded || hasStarted) return;
        hasStarted = true;
        player.setPlaybackRate(rate, 'high');
        player.play();
      }
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', follow);
      follow({ isLoaded: player.isLoaded });
    });
  } finally {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.remove();
    player.release();
  }
}
