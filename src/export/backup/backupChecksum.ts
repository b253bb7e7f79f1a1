import { mapWithProgress } from '../../helpers/async.helper';
import type { CryptoService } from '../../types/crypto.type';
import type { ProgressListener } from '../../types/userData.type';

/**
 * SHA-256 over the digests of the content without its history and of each month,
 * each as compact JSON. Indentation and line endings therefore do not change it.
 */
export async function computeChecksum(
  { history, ...otherContent }: Record<string, unknown>,
  { subtle, toBytes, toText }: CryptoService,
  onProgress?: ProgressListener,
): Promise<string> {
  const digestValue = async (value: unknown): Promise<string> =>
    toText(
      await subtle.digest('SHA-256', toBytes(JSON.stringify(value), 'utf8')),
      'base64',
    );
  return digestValue(
    await mapWithProgress(
      [otherContent, ...Object.entries(history ?? {})],
      digestValue,
      onProgress,
    ),
  );
}
