declare module '@ffmpeg/core' {
  export type FFmpegCore = {
    FS: {
      writeFile(path: string, bytes: Uint8Array): void;
      readFile(path: string): Uint8Array;
      unlink(path: string): void;
    };
    /** Gives the exit code. */
    exec(...args: string[]): number;
    reset(): void;
    setLogger(logger: (line: { type: string; message: string }) => void): void;
  };

  export default function createFFmpegCore(options: {
    wasmBinary: Uint8Array;
  }): Promise<FFmpegCore>;
}
