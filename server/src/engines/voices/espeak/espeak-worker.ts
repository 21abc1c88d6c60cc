import { synthesise } from './espeak';

export default function speak({ text, voice }: { text: string; voice: string }): Uint8Array {
  return synthesise(text, voice);
}
