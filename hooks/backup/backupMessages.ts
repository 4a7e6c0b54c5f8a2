import { describeError } from '@/hooks/errorMessages';
import { BackupError, OutdatedPreviewError } from '@/lib/transfer/backup/errors';
import { MAX_ARCHIVE_BYTES, MAX_JSON_BYTES } from '@/lib/transfer/backup/limits';

const LIMITS_TEXT = `A backup holds up to ${MAX_JSON_BYTES / 1e6} MB of records, and ${MAX_ARCHIVE_BYTES / 1e9} GB with its photos.`;

export interface ErrorText {
  title: string;
  message: string;
}

function describeBackupError({ reason, location }: BackupError): ErrorText {
  switch (reason) {
    case 'notBackup':
      return {
        title: 'That isn’t a Shoalbook backup',
        message: 'Choose a .zip or .json file that Shoalbook exported.',
      };
    case 'severalBackups':
      return {
        title: 'That ZIP holds several backups',
        message: 'Unpack it, and choose the one that you want.',
      };
    case 'damaged':
      return {
        title: 'That backup is damaged',
        message: `${location ? `“${location}” in it` : 'It'} is cut short or corrupted. Download or copy it again, or choose another.`,
      };
    case 'invalidRecord':
      return {
        title: 'That backup has a record that can’t be read',
        message: `The value at ${location} isn’t valid. Correct it, or choose another backup.`,
      };
    case 'unsafePath':
      return {
        title: 'That ZIP isn’t safe to open',
        message: `“${location}” in it points outside the backup. Choose the file as Shoalbook exported it.`,
      };
    case 'unsupportedZip':
      return {
        title: 'That ZIP can’t be unpacked',
        message:
          'It has a password or an unusual compression. Choose the file as Shoalbook exported it.',
      };
    case 'newerVersion':
      return {
        title: 'That backup is from a newer Shoalbook',
        message: 'Update the app, then restore it again.',
      };
    case 'tooLarge':
      return { title: 'That file is too large', message: LIMITS_TEXT };
  }
}

export function describeRestoreError(error: unknown): ErrorText {
  if (error instanceof OutdatedPreviewError) {
    return {
      title: 'Your records have just changed',
      message: 'Nothing was restored. Check the new list below, then confirm again.',
    };
  }
  if (!(error instanceof BackupError)) {
    return { title: 'Couldn’t restore', message: describeError(error) };
  }
  const { title, message } = describeBackupError(error);
  return { title, message: `${message} Nothing was changed.` };
}

export function describeExportError(error: unknown): string {
  return error instanceof BackupError
    ? `Too much for one file. ${LIMITS_TEXT}`
    : describeError(error);
}
