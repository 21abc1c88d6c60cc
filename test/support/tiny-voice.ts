const [FLOAT, INT64] = [1, 7];
const SYMBOLS = [...'_^$ .,?!abcdefhijklmnoprstuvwxzðɐɑɔəɛɡɪɾʃʊʒʲˈˌːθβ\u0303', 'aɪ'];

function varint(value: number) {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(value >> 7)];
}

/** One field of a Protocol Buffers message: a number, a text, or the fields of another message. */
function field(id: number, ...parts) {
  if (typeof parts[0] === 'number') return [...varint(id * 8), ...varint(parts[0])];
  const bytes = parts.flatMap((part) => [...Buffer.from(part)]);
  return [...varint(id * 8 + 2), ...varint(bytes.length), ...bytes];
}

const tensor = (name: string, type: number) => [field(1, name), field(2, field(1, field(1, type)))];
const toFloat = field(5, field(1, 'to'), field(3, FLOAT), field(20, 2));

/** An ONNX model with a Piper voice's inputs, whose sound is its phoneme ids. */
export const TINY_VOICE_MODEL = Buffer.from([
  ...field(1, 8),
  ...field(8, field(2, 15)),
  ...field(
    7,
    field(1, field(1, 'input'), field(2, 'output'), field(4, 'Cast'), toFloat),
    field(2, 'tiny'),
    field(11, ...tensor('input', INT64)),
    field(11, ...tensor('input_lengths', INT64)),
    field(11, ...tensor('scales', FLOAT)),
    field(11, ...tensor('sid', INT64)),
    field(12, ...tensor('output', FLOAT)),
  ),
]);

export const TINY_VOICE_CONFIG = {
  espeak: { voice: 'es' },
  phoneme_id_map: Object.fromEntries(SYMBOLS.map((symbol, id) => [symbol, [id]])),
  audio: { sample_rate: 16_000 },
  inference: { noise_scale: 0.5, length_scale: 1, noise_w: 0.3 },
  num_speakers: 2,
};

export const symbolsOf = (ids: number[]) => ids.map((id) => SYMBOLS[id]);
