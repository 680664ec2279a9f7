import { getOwnerDirectory, getPhotoDirectory } from '../models/survey/photoPaths';
import { storedRecordSchema, type RecordState } from '../models/survey/surveyRecord';
import { getOwnerKeyPrefix, type StorageAdapters } from './ownerData';
import { createVersionedJson } from './versionedJson';

const SCHEMA_VERSION = 1;
const BACKUP_EXTENSION = '.json';
const { parseValue, serializeValue } = createVersionedJson(SCHEMA_VERSION, storedRecordSchema);

export interface SurveyStorage {
  listDatabaseIds(): Promise<string[]>;
  listBackupIds(): Promise<string[]>;
  /** Omits the ids that have no key. */
  readDatabaseRecords(ids: readonly string[]): Promise<RecordState[]>;
  /** Falls back to the database when the backup file is unreadable. */
  readBackupRecord(id: string): Promise<RecordState>;
  writeState(state: RecordState): Promise<void>;
}

function parseRecord(id: string, text: string | null): RecordState {
  return parseValue(text) ?? { status: 'unreadable', id };
}

/**
 * One owner's surveys, one database key each. Android deletes the AsyncStorage database after a
 * failed open, so a record that the server cannot restore also has a backup file. That file is
 * written first and deleted last: while it exists, it is the authoritative copy.
 */
export function createSurveyStorage(
  { keyValueStore, fileStore }: StorageAdapters,
  ownerId: string,
): SurveyStorage {
  const keyPrefix = `${getOwnerKeyPrefix(ownerId)}survey:`;
  const backupDirectory = `${getOwnerDirectory(ownerId)}/unsent`;
  const getBackupPath = (id: string): string => `${backupDirectory}/${id}${BACKUP_EXTENSION}`;

  return {
    async listDatabaseIds() {
      const keys = await keyValueStore.getAllKeys();
      return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },

    async listBackupIds() {
      const fileNames = await fileStore.listDirectory(backupDirectory);
      return fileNames
        .filter((fileName) => fileName.endsWith(BACKUP_EXTENSION))
        .map((fileName) => fileName.slice(0, -BACKUP_EXTENSION.length));
    },

    async readDatabaseRecords(ids) {
      if (ids.length === 0) return [];
      const entries = await keyValueStore.getItems(ids.map((id) => keyPrefix + id));
      return entries
        .filter(([, text]) => text !== null)
        .map(([key, text]) => parseRecord(key.slice(keyPrefix.length), text));
    },

    async readBackupRecord(id) {
      const record = await fileStore.readText(getBackupPath(id)).then(parseValue, () => null);
      return record ?? parseRecord(id, await keyValueStore.getItem(keyPrefix + id));
    },

    async writeState(state) {
      const key = keyPrefix + state.id;
      const backupPath = getBackupPath(state.id);
      if (state.status === 'absent') {
        await fileStore.deleteDirectory(getPhotoDirectory(ownerId, state.id));
        await keyValueStore.removeItems([key]);
        await fileStore.deleteFile(backupPath);
      } else if (state.status === 'submitted') {
        await keyValueStore.setItem(key, serializeValue(state));
        await fileStore.deleteFile(backupPath);
      } else if (state.status === 'unreadable') {
        if (state.pulledRecord)
          await keyValueStore.setItem(key, serializeValue(state.pulledRecord));
      } else {
        const text = serializeValue(state);
        await fileStore.writeFile(backupPath, text);
        await keyValueStore.setItem(key, text);
      }
    },
  };
}
