import { createIdentityVerifier, type IdentityVerifier } from './accounts/identity-verifier';
import { createMailer, type Mailer } from './accounts/mailer';
import { createDictionary, type Dictionary } from './dictionary/dictionary';
import { createModelServer, type ModelServer } from './engines/model-server/model-server';
import { createModelStore } from './engines/models/model-store';
import { createAudioDecoder, type AudioDecoder } from './engines/recogniser/audio-decoder';
import { createRecogniser, type Recogniser } from './engines/recogniser/recogniser';
import { createTextReader, type TextReader } from './engines/text-reader/text-reader';
import { createTranslator, type Translator } from './engines/translator/translator';
import { createSpeaker, type Speaker } from './engines/voices/speaker';
import type { Infrastructure } from './infrastructure';
import { createNotifier, type Notifier } from './notices/notifier';
import { createPushSender, type PushSender } from './notices/push-sender';
import type { ReceiptVerifier } from './pro/receipt-verifier';
import { createProgressTracker, type ProgressTracker } from './progress/progress-tracker';

export type Dependencies = Infrastructure & {
  dictionary: Dictionary;
  translator: Translator;
  audioDecoder: AudioDecoder;
  recogniser: Recogniser;
  speaker: Speaker;
  textReader: TextReader;
  /** Writes the tutor's replies, listening sets and stories. */
  modelServer: ModelServer | null;
  mailer: Mailer | null;
  identities: IdentityVerifier;
  receipts: ReceiptVerifier | null;
  push: PushSender;
  notifier: Notifier;
  progress: ProgressTracker;
};

/** The real version of every dependency. No engine starts before its first use. */
export async function createDependencies(infrastructure: Infrastructure): Promise<Dependencies> {
  const models = createModelStore(infrastructure);
  const modelServer = createModelServer(infrastructure);
  const notifier = await createNotifier(infrastructure);
  return {
    ...infrastructure,
    dictionary: createDictionary(infrastructure, modelServer),
    translator: createTranslator(infrastructure, models, modelServer),
    audioDecoder: createAudioDecoder(infrastructure),
    recogniser: createRecogniser(infrastructure, models),
    speaker: createSpeaker(infrastructure, models),
    textReader: createTextReader(infrastructure),
    modelServer,
    mailer: createMailer(infrastructure),
    identities: createIdentityVerifier(infrastructure),
    receipts: null,
    push: createPushSender(infrastructure),
    notifier,
    progress: createProgressTracker(infrastructure, notifier),
  };
}
