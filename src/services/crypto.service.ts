import type { CryptoService } from '../types/crypto.type';

/** Loads the library on first use. It derives keys and converts text natively. */
export async function loadCrypto(): Promise<CryptoService> {
  const { default: QuickCrypto } = await import('react-native-quick-crypto');
  return {
    subtle: QuickCrypto.subtle,
    getRandomValues: QuickCrypto.getRandomValues,
    toBytes: QuickCrypto.stringToBuffer,
    toText: QuickCrypto.bufferToString,
  };
}
