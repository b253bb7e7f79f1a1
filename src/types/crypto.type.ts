export type ByteEncoding = 'utf8' | 'base64';

interface AesGcmParameters {
  name: 'AES-GCM';
  iv: ArrayBuffer;
  additionalData: ArrayBuffer;
}

/** The part of Web Crypto that backups use. `Key` is the implementation's `CryptoKey`. */
export interface SubtleCrypto<Key = unknown> {
  digest(algorithm: 'SHA-256', data: ArrayBuffer): Promise<ArrayBuffer>;
  importKey(
    format: 'raw',
    data: ArrayBuffer,
    algorithm: 'PBKDF2',
    isExtractable: false,
    usages: 'deriveKey'[],
  ): Promise<Key>;
  deriveKey(
    algorithm: {
      name: 'PBKDF2';
      hash: 'SHA-256';
      salt: ArrayBuffer;
      iterations: number;
    },
    baseKey: Key,
    derivedAlgorithm: { name: 'AES-GCM'; length: 256 },
    isExtractable: false,
    usages: ('encrypt' | 'decrypt')[],
  ): Promise<Key>;
  encrypt(
    algorithm: AesGcmParameters,
    key: Key,
    data: ArrayBuffer,
  ): Promise<ArrayBuffer>;
  decrypt(
    algorithm: AesGcmParameters,
    key: Key,
    data: ArrayBuffer,
  ): Promise<ArrayBuffer>;
}

/** Web Crypto, with the conversions between text and bytes that it needs. */
export interface CryptoService {
  subtle: SubtleCrypto;
  getRandomValues(array: Uint8Array<ArrayBuffer>): unknown;
  toBytes(text: string, encoding: ByteEncoding): ArrayBuffer;
  toText(bytes: ArrayBuffer, encoding: ByteEncoding): string;
}
