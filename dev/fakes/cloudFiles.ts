import {
  CloudWriteError,
  type CloudAvailability,
  type CloudFiles,
} from '@/lib/services/cloudFiles';
import type { FileStore } from '@/lib/services/files';

import { createMemoryCloudDrive, type CloudDrive } from './cloudDrive';

const KEPT_VERSION_COUNT = 3;

/** `outdated` shows an earlier version of the file, even after a later one has been read. */
export const CLOUD_FAULTS = ['missing', 'notDownloaded', 'outdated', 'empty', 'truncated'] as const;
export type CloudFault = (typeof CLOUD_FAULTS)[number];

export interface FakeCloudFiles extends CloudFiles {
  availability: CloudAvailability;
  /** Each account has its own files. */
  accountName: string;
  isFull: boolean;
  /** How long another device's write takes to arrive. */
  latencyMs: number;
  /** Decides, at each listing of its directory, how another device's file has arrived. */
  chooseFault(path: string): CloudFault | null;
  /** Removes every file of the account. */
  eraseAccount(): Promise<void>;
}

type Content = string | Uint8Array;

interface FileVersion {
  id: string;
  writerName: string;
  writeTime: number;
}

let deviceCount = 0;

/** One device's view of `drive`. A device sees its own writes at once and without faults. */
export function createFakeCloudFiles(
  documents: FileStore,
  drive: CloudDrive = createMemoryCloudDrive(),
  deviceName = `device-${++deviceCount}`
): FakeCloudFiles {
  const faults = new Map<string, CloudFault | null>();
  const getPathKey = (path: string) => `${cloud.accountName}/paths/${path}`;
  const getContentKey = (id: string) => `${cloud.accountName}/contents/${id}`;
  /** Newest first. A directory has none. */
  const getVersions = (path: string) => drive.getValue<FileVersion[]>(getPathKey(path));

  async function findVisibleVersion(path: string) {
    const versions = ((await getVersions(path)) ?? []).filter(
      ({ writerName, writeTime }) =>
        writerName === deviceName || Date.now() - writeTime >= cloud.latencyMs
    );
    const fault = versions[0]?.writerName === deviceName ? null : faults.get(path);
    const version = fault === 'missing' ? undefined : versions.at(fault === 'outdated' ? -1 : 0);
    return version && { id: version.id, fault };
  }

  async function readContent(path: string): Promise<Content | undefined> {
    const version = await findVisibleVersion(path);
    if (!version || version.fault === 'notDownloaded') return undefined;
    const content = await drive.getValue<Content>(getContentKey(version.id));
    if (version.fault === 'empty') return content?.slice(0, 0);
    return version.fault === 'truncated' ? content?.slice(0, content.length >> 1) : content;
  }

  async function writeContent(path: string, content: Content): Promise<void> {
    if (cloud.isFull) throw new CloudWriteError(`no space for ${path}`);
    const previous = (await getVersions(path)) ?? [];
    const writeTime = Math.max(Date.now(), previous[0]?.writeTime ?? 0);
    const sequence = previous[0] ? Number(previous[0].id.split('#')[1]) + 1 : writeTime;
    const version = { id: `${path}#${sequence}`, writerName: deviceName, writeTime };
    const versions = [version, ...previous];
    await drive.setValue(getContentKey(version.id), content);
    await drive.setValue(getPathKey(path), versions.slice(0, KEPT_VERSION_COUNT));
    await removeContents(versions.slice(KEPT_VERSION_COUNT));
  }

  async function removeContents(versions: FileVersion[]): Promise<void> {
    for (const { id } of versions) await drive.removeValue(getContentKey(id));
  }

  const cloud: FakeCloudFiles = {
    availability: 'available',
    accountName: 'keeper',
    isFull: false,
    latencyMs: 0,
    chooseFault: () => null,
    async eraseAccount() {
      for (const key of await drive.listKeys()) {
        if (key.startsWith(`${cloud.accountName}/`)) await drive.removeValue(key);
      }
    },

    getAvailability: async () => cloud.availability,
    async listNames(directoryPath) {
      const prefix = getPathKey(`${directoryPath}/`);
      const names: string[] = [];
      for (const key of await drive.listKeys()) {
        if (!key.startsWith(prefix) || key.includes('/', prefix.length)) continue;
        const name = key.slice(prefix.length);
        const path = `${directoryPath}/${name}`;
        const isDirectory = !name.includes('.');
        if (!isDirectory) faults.set(path, cloud.chooseFault(path));
        if (isDirectory || (await findVisibleVersion(path))) names.push(name);
      }
      return names;
    },
    createDirectory: (path) => drive.setValue(getPathKey(path), []),
    async requestFileVersion(path) {
      const version = await findVisibleVersion(path);
      return version && version.fault !== 'notDownloaded' ? version.id : null;
    },
    async readText(path) {
      const content = await readContent(path);
      return typeof content === 'string' ? content : null;
    },
    async writeText(path, text) {
      const directoryPath = path.slice(0, path.lastIndexOf('/'));
      if (!(await getVersions(directoryPath))) {
        throw new CloudWriteError(`no directory ${directoryPath}`);
      }
      await writeContent(path, text);
    },
    uploadFile: async (path, documentPath) =>
      writeContent(path, await documents.readBytes(documentPath)),
    async downloadFile(path, documentPath) {
      const content = await readContent(path);
      if (content === undefined || typeof content === 'string') return false;
      await documents.writeBytes(documentPath, content);
      return true;
    },
    async removeFile(path) {
      await removeContents((await getVersions(path)) ?? []);
      await drive.removeValue(getPathKey(path));
    },
  };
  return cloud;
}
