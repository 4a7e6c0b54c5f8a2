import { createMemoryCloudDrive } from '@/dev/fakes/cloudDrive';
import { CLOUD_FAULTS } from '@/dev/fakes/cloudFiles';
import { createRandom, type Random } from '@/dev/sampleData/random';
import { CloudDevice, createJpegBytes, START_TIME } from '@/dev/testing/CloudDevice';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { DomainError } from '@/lib/domain/errors';
import { getPhotoPath } from '@/lib/domain/photos/paths';
import type { Records } from '@/lib/domain/records';
import { mergeBackup } from '@/lib/domain/restore';
import type { RecordOf, RecordType } from '@/lib/domain/schemas';
import type { CommitResult } from '@/lib/domain/undo';

import { NoTargetError, type ActionContext } from './actionContext';
import { ACTIONS } from './actions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 40;
const FAULT_PROBABILITY = 0.3;
const HOUR_MS = 3_600_000;
/** Repeated values and steps of 0 make equal timestamps, and so ties, common. */
const CLOCK_OFFSETS_MS = [-48 * HOUR_MS, -HOUR_MS, -1, 0, 0, 0, 1, HOUR_MS, 48 * HOUR_MS];
const TIME_STEPS_MS = [0, 0, 1, 1000, 90_000, HOUR_MS];
const ACTION_ENTRIES = Object.entries(ACTIONS);

function buildInitialRecords(): Records {
  const builder = new FishRoomBuilder(new Date(START_TIME));
  const roomId = builder.addRoom('Garage');
  const tankId = builder.addTank('A1', { roomId });
  const parentId = builder.addGroup(tankId, { male: 5, female: 5, unsexed: 10 });
  builder.addGroup(builder.addTank('A2', { roomId }), { male: 3, female: 3, unsexed: 3 });
  const broodId = builder.addBrood(tankId, [parentId]);
  builder.addLogEntry(tankId, { type: 'breeding', breedingEvent: 'fryCount', count: 30, broodId });
  builder.addLogEntry(tankId, { ph: 7 });
  builder.addReminder('Feed', builder.now, { tankId, repeat: 'daily', createsMaintenance: true });
  return builder.records;
}

const INITIAL_RECORDS = buildInitialRecords();

/** One seeded schedule of commands, syncs and failures on three devices that share an account. */
export class Simulation {
  readonly devices: CloudDevice[] = [];
  /** Every commit that a keeper made, on any device. Merges by sync are not among them. */
  readonly commits: CommitResult[] = [];
  /** The names of the actions that succeeded. */
  readonly actionNames = new Set<string>();

  private readonly random: Random;
  private readonly drive = createMemoryCloudDrive();
  private readonly backups = [INITIAL_RECORDS];
  private readonly lastCommits = new Map<CloudDevice, CommitResult>();
  private hasFaults = false;

  constructor(seed: number) {
    this.random = createRandom(seed);
  }

  /** Runs the schedule, then lets every device sync twice with a cloud that works. */
  async run(): Promise<void> {
    for (let index = 0; index < DEVICE_COUNT; index++) this.devices.push(await this.install());
    const [firstDevice] = this.devices as [CloudDevice];
    this.commits.push(await firstDevice.commit(mergeBackup, INITIAL_RECORDS));
    await this.syncAll();

    this.hasFaults = true;
    for (let step = 0; step < STEP_COUNT; step++) await this.runStep();

    this.hasFaults = false;
    await this.syncAll();
    await this.syncAll();
  }

  async syncAll(): Promise<void> {
    for (const device of this.devices) await device.cloudSync.syncNow();
  }

  private install(): Promise<CloudDevice> {
    const { random } = this;
    const device = new CloudDevice(this.drive, random.getInteger(0, 2 ** 32));
    device.time += random.pickItem(CLOCK_OFFSETS_MS);
    device.cloudFiles.chooseFault = () =>
      this.hasFaults && random.getFraction() < FAULT_PROBABILITY
        ? random.pickItem(CLOUD_FAULTS)
        : null;
    return device.launch();
  }

  private async runStep(): Promise<void> {
    const { random, devices } = this;
    const timeStep = random.pickItem(TIME_STEPS_MS);
    for (const device of devices) device.time += timeStep;
    const device = random.pickItem(devices);
    const percentile = random.getInteger(1, 100);

    if (percentile <= 66) await this.runAction(device);
    else if (percentile <= 86) await device.cloudSync.syncNow();
    else if (percentile <= 89) await this.syncWhileFull(device, device.cloudFiles);
    else if (percentile <= 91) await this.syncWhileFull(device, device.storage);
    else if (percentile <= 94) await this.runActionDuringSync(device);
    else if (percentile <= 96) this.backups.push(device.records);
    else if (percentile <= 98) device.time += random.pickItem(CLOCK_OFFSETS_MS);
    else if (percentile <= 99) await device.launch();
    else await this.replaceDevice(device);
  }

  private async syncWhileFull(device: CloudDevice, store: { isFull: boolean }): Promise<void> {
    store.isFull = true;
    await device.cloudSync.syncNow();
    store.isFull = false;
  }

  private async runActionDuringSync(device: CloudDevice): Promise<void> {
    const { readText } = device.cloudFiles;
    device.cloudFiles.readText = async (path) => {
      device.cloudFiles.readText = readText;
      await this.runAction(device);
      return readText(path);
    };
    await device.cloudSync.syncNow();
    device.cloudFiles.readText = readText;
  }

  /** The old device writes its files one last time, and a new one starts empty. */
  private async replaceDevice(device: CloudDevice): Promise<void> {
    await device.cloudSync.syncNow();
    this.devices[this.devices.indexOf(device)] = await this.install();
  }

  private async runAction(device: CloudDevice): Promise<void> {
    const [name, action] = this.random.pickItem(ACTION_ENTRIES);
    try {
      await action(this.createActionContext(device));
      this.actionNames.add(name);
    } catch (error) {
      if (!(error instanceof DomainError || error instanceof NoTargetError)) throw error;
    }
  }

  private createActionContext(device: CloudDevice): ActionContext {
    const { random } = this;
    function pickRecord<Type extends RecordType>(type: Type): RecordOf<Type> {
      const candidates = device.records[type].listUndeleted();
      if (candidates.length === 0) throw new NoTargetError(`the device has no ${type}`);
      return random.pickItem(candidates);
    }
    const pickCount = () => random.getInteger(0, 3);
    return {
      device,
      random,
      backups: this.backups,
      lastCommit: this.lastCommits.get(device),
      commit: async (command, input) => {
        const result = await device.commit(command, input);
        this.commits.push(result);
        this.lastCommits.set(device, result);
      },
      pickRecord,
      pickId: (type) => pickRecord(type).id,
      pickCounts: () => ({ male: pickCount(), female: pickCount(), unsexed: pickCount() }),
      pickText: () => `Text ${random.getInteger(1, 999)}`,
      pickTimestamp: () => new Date(device.time + random.pickItem(CLOCK_OFFSETS_MS)).toISOString(),
      async createPhotoFile() {
        const id = device.generateId();
        await device.documents.writeBytes(getPhotoPath(id), createJpegBytes(id));
        return id;
      },
    };
  }
}
