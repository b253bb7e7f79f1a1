/// <reference types="node" />
import { Buffer } from 'node:buffer';
import { createHash, webcrypto } from 'node:crypto';
import type { CryptoService, SubtleCrypto } from '../../src/types/crypto.type';

const subtle: SubtleCrypto = webcrypto.subtle;

export const nodeCrypto: CryptoService = {
  subtle: {
    // Web Crypto hashes on another thread, which would make runs under fake timers nondeterministic.
    digest: async (_algorithm, data) =>
      new Uint8Array(createHash('sha256').update(Buffer.from(data)).digest())
        .buffer,
    importKey: subtle.importKey.bind(subtle),
    deriveKey: subtle.deriveKey.bind(subtle),
    encrypt: subtle.encrypt.bind(subtle),
    decrypt: subtle.decrypt.bind(subtle),
  },
  getRandomValues: array => webcrypto.getRandomValues(array),
  toBytes(text, encoding) {
    const { buffer, byteOffset, byteLength } = Buffer.from(text, encoding);
    return buffer.slice(byteOffset, byteOffset + byteLength);
  },
  toText: (bytes, encoding) => Buffer.from(bytes).toString(encoding),
};
