declare module '@ffmpeg/core' {
  type Options = {
    instantiateWasm(imports: object, receive: (instance: object) => unknown): unknown;
  };

  type FFmpegCore = {
    FS: {
      writeFile(path: string, bytes: Uint8Array): void;
      readFile(path: string): Uint8Array;
    };
    /** Gives the exit code. */
    exec(...args: string[]): number;
    setLogger(logger: (line: { message: string }) => void): void;
  };

  export default function createFFmpegCore(options: Options): Promise<FFmpegCore>;
}

/** TypeScript has these only among its browser types. */
declare const WebAssembly: {
  Module: new (bytes: Uint8Array) => object;
  Instance: new (module: object, imports: object) => object;
};
