declare module '@echogarden/espeak-ng-emscripten' {
  export class ESpeakWorker {
    /** Returns 0 if the voice exists. */
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    synthesize(ssml: string, onSamples: (samples: Int16Array) => void): void;
    synthesize_ipa(text: string): { ipa: string };
  }

  export default function createESpeak(): Promise<{ eSpeakNGWorker: typeof ESpeakWorker }>;
}
