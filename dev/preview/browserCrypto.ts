import type { CryptoService } from '../../src/types/crypto.type';

// TypeScript has no declarations for the Base64 methods of Uint8Array yet.
declare global {
  interface Uint8ArrayConstructor {
    fromBase64(text: string): Uint8Array<ArrayBuffer>;
  }
  interface Uint8Array {
    toBase64(): string;
  }
}

export const browserCrypto: CryptoService = {
  subtle: crypto.subtle,
  getRandomValues: array => crypto.getRandomValues(array),
  toBytes: (text, encoding) =>
    (encoding === 'utf8'
      ? new TextEncoder().encode(text)
      : Uint8Array.fromBase64(text)
    ).buffer,
  toText: (bytes, encoding) =>
    encoding === 'utf8'
      ? new TextDecoder().decode(bytes)
      : new Uint8Array(bytes).toBase64(),
};
