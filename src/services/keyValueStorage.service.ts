import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../types/services.type';

/** Only a named database has a transactional `setMany` on iOS. */
const DATABASE_NAME = 'vitasprig';

/**
 * AsyncStorage sets its own exclusion on a URL without a scheme and discards the
 * error. The attribute on this ancestor directory covers the database.
 */
function excludeDatabaseFromIosBackup(): Promise<void> {
  return mkdir(`${LibraryDirectoryPath}/Application Support`, {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export function createKeyValueStorage(): KeyValueStorage {
  if (Platform.OS === 'ios') {
    // A failure must not block access to the data. The next launch retries.
    excludeDatabaseFromIosBackup().catch((error: unknown) =>
      console.error('Setting NSURLIsExcludedFromBackupKey failed.', error),
    );
  }
  return createAsyncStorage(DATABASE_NAME);
}
