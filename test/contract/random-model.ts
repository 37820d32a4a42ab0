import { seededRandom } from '../../dev/model/random';

const WIDTH = 64;
const ALIGNMENT = 32;
const TYPE = { u32: 4, i32: 5, f32: 6, text: 8, list: 9 };

const BYTES = Array.from({ length: 256 }, (_, byte) => ({
  text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
  type: 6,
  lean: leanTowards(String.fromCharCode(byte)),
}));
const TOKENS = [
  { text: '<unk>', type: 2, lean: -9 },
  { text: '<s>', type: 3, lean: -9 },
  { text: '</s>', type: 3, lean: 3 },
  { text: '▁', type: 1, lean: -9 },
  ...BYTES,
];

/** Without a lean towards closing marks, a greedy random model never ends a string. */
function leanTowards(character: string): number {
  if (character === '"') return 3;
  if (']},'.includes(character)) return 1.5;
  // Grammars ignore a float's bounds, so numbers stay short, with no 0 or exponent.
  if (/[1-9]/.test(character)) return -2;
  return /[a-df-z]/.test(character) ? 0 : -9;
}

const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number) => Buffer.concat([u32(value), u32(0)]);
const f32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const text = (value: string) =>
  Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);
const list = (type: number, items: Buffer[]) =>
  Buffer.concat([u32(type), u64(items.length), ...items]);

/** A GGUF file of a one-layer Llama that has learnt nothing. */
export function randomModel(): Buffer {
  const random = seededRandom('weights');
  const noise = () => (random() - 0.5) * 0.1;
  const tensor = (name: string, rows: number, value = noise) => ({
    name,
    shape: rows === 1 ? [WIDTH] : [WIDTH, rows],
    values: Float32Array.from({ length: WIDTH * rows }, value),
  });

  const input = tensor('token_embd', TOKENS.length);
  const output = tensor('output', TOKENS.length);
  // The first dimension is the same for every token, so it acts as a bias.
  TOKENS.forEach(({ lean }, row) => {
    input.values[row * WIDTH] = 4;
    output.values[row * WIDTH] = lean / Math.sqrt(WIDTH);
  });
  const tensors = [
    input,
    output,
    ...['output', 'blk.0.attn', 'blk.0.ffn'].map(name =>
      tensor(`${name}_norm`, 1, () => 1),
    ),
    ...['q', 'k', 'v', 'output'].map(name =>
      tensor(`blk.0.attn_${name}`, WIDTH),
    ),
    ...['gate', 'up', 'down'].map(name => tensor(`blk.0.ffn_${name}`, WIDTH)),
  ];

  const tokenTexts = TOKENS.map(token => text(token.text));
  const tokenTypes = TOKENS.map(token => u32(token.type));
  const metadata: [key: string, type: number, value: Buffer][] = [
    ['general.architecture', TYPE.text, text('llama')],
    ['llama.context_length', TYPE.u32, u32(32_768)],
    ['llama.embedding_length', TYPE.u32, u32(WIDTH)],
    ['llama.feed_forward_length', TYPE.u32, u32(WIDTH)],
    ['llama.block_count', TYPE.u32, u32(1)],
    ['llama.attention.head_count', TYPE.u32, u32(1)],
    ['llama.attention.layer_norm_rms_epsilon', TYPE.f32, f32(1e-5)],
    ['tokenizer.ggml.model', TYPE.text, text('llama')],
    ['tokenizer.ggml.tokens', TYPE.list, list(TYPE.text, tokenTexts)],
    ['tokenizer.ggml.token_type', TYPE.list, list(TYPE.i32, tokenTypes)],
  ];

  let offset = 0;
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    u32(3),
    u64(tensors.length),
    u64(metadata.length),
    ...metadata.flatMap(([key, type, value]) => [text(key), u32(type), value]),
    ...tensors.flatMap(({ name, shape, values }) => {
      const place = u64(offset);
      offset += values.byteLength;
      const dimensions = [u32(shape.length), ...shape.map(u64)];
      return [text(`${name}.weight`), ...dimensions, u32(0), place];
    }),
  ]);
  return Buffer.concat([
    Buffer.concat([header], Math.ceil(header.length / ALIGNMENT) * ALIGNMENT),
    ...tensors.map(({ values }) => Buffer.from(values.buffer)),
  ]);
}
