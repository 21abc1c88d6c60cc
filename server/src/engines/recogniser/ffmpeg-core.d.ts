declare module '@ffmpeg/core' {
  type FFmpegCore = {
    FS: {
      writeFile(path: string, bytes: Uint8Array): void;
      readFile(path: string): Uint8Array;
    };
    /** Gives the exit code. */
    exec(...args: string[]): number;
    setLogger(logger: (line: { type: string; message: string }) => void): void;
  };

  export default function createFFmpegCore(options: {
    wasmBinary: Uint8Array;
  }): Promise<FFmpegCore>;
}
