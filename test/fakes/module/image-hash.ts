// SHA-256 (FIPS 180-4), written out because the fake firmware needs a
// synchronous digest that runs in Node, in a browser and on Hermes alike.

function listPrimes(count: number): number[] {
  const primes: number[] = [];
  for (let candidate = 2; primes.length < count; candidate++) {
    if (primes.every((prime) => candidate % prime)) primes.push(candidate);
  }
  return primes;
}

const getFractionBits = (value: number): number => ((value % 1) * 2 ** 32) | 0;
const rotateRight = (word: number, bitCount: number): number =>
  (word >>> bitCount) | (word << (32 - bitCount));

const BLOCK_BYTES = 64;
const INITIAL_STATE = listPrimes(8).map(Math.sqrt).map(getFractionBits);
const ROUND_CONSTANTS = listPrimes(64).map(Math.cbrt).map(getFractionBits);

function padMessage(bytes: Uint8Array): DataView {
  const blockCount = Math.ceil((bytes.length + 9) / BLOCK_BYTES);
  const padded = new Uint8Array(blockCount * BLOCK_BYTES);
  padded.set(bytes);
  padded[bytes.length] = 0x80;
  const view = new DataView(padded.buffer);
  view.setUint32(padded.length - 4, bytes.length * 8);
  return view;
}

function expandBlock(message: DataView, offset: number): Int32Array {
  const words = new Int32Array(64);
  const getWord = (index: number): number => words[index] ?? 0;
  for (let index = 0; index < 16; index++) {
    words[index] = message.getInt32(offset + index * 4);
  }
  for (let index = 16; index < 64; index++) {
    const x = getWord(index - 15);
    const y = getWord(index - 2);
    words[index] =
      getWord(index - 16) +
      (rotateRight(x, 7) ^ rotateRight(x, 18) ^ (x >>> 3)) +
      getWord(index - 7) +
      (rotateRight(y, 17) ^ rotateRight(y, 19) ^ (y >>> 10));
  }
  return words;
}

function compressBlock(state: number[], words: Int32Array): number[] {
  let [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0] = state;
  ROUND_CONSTANTS.forEach((constant, index) => {
    const t1 =
      h +
      (rotateRight(e, 6) ^ rotateRight(e, 11) ^ rotateRight(e, 25)) +
      ((e & f) ^ (~e & g)) +
      constant +
      (words[index] ?? 0);
    const t2 =
      (rotateRight(a, 2) ^ rotateRight(a, 13) ^ rotateRight(a, 22)) +
      ((a & b) ^ (a & c) ^ (b & c));
    h = g;
    g = f;
    f = e;
    e = (d + t1) | 0;
    d = c;
    c = b;
    b = a;
    a = (t1 + t2) | 0;
  });
  return [a, b, c, d, e, f, g, h].map(
    (word, index) => (word + (state[index] ?? 0)) | 0,
  );
}

/** Returns lower-case hexadecimal. `image` must be shorter than 512 MiB. */
export function computeImageHash(image: Uint8Array): string {
  const message = padMessage(image);
  let state = INITIAL_STATE;
  for (let offset = 0; offset < message.byteLength; offset += BLOCK_BYTES) {
    state = compressBlock(state, expandBlock(message, offset));
  }
  return state
    .map((word) => (word >>> 0).toString(16).padStart(8, "0"))
    .join("");
}
