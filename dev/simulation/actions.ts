import { readSheet } from '@/dev/testing/spreadsheets';
import { runOperations } from '@/lib/domain/assistant/operations';
import * as logs from '@/lib/domain/logs/commands';
import { saveLogEntry } from '@/lib/domain/logs/saveLogEntry';
import * as photos from '@/lib/domain/photos/commands';
import * as reminders from '@/lib/domain/reminders/commands';
import { mergeBackup, revertToBackup } from '@/lib/domain/restore';
import * as rooms from '@/lib/domain/rooms/commands';
import * as sales from '@/lib/domain/sales/commands';
import { applyImportPlan } from '@/lib/domain/spreadsheets/commands';
import { planImport } from '@/lib/domain/spreadsheets/plan';
import * as adjustments from '@/lib/domain/stock/adjustments';
import * as groups from '@/lib/domain/stock/groups';
import * as moves from '@/lib/domain/stock/moves';
import * as tanks from '@/lib/domain/tanks/commands';
import { undoCommit } from '@/lib/domain/undo';

import { NoTargetError, type Action, type ActionContext } from './actionContext';
import { BREEDING_ACTIONS } from './breedingActions';

/** Imported ids derive from the names, so devices that import it write the same records. */
const SPREADSHEET_TEXT = 'Room,Tank,Species,Qty\nShed,B1,Molly,10\nGarage,A1,Platy,4';

const pickCountChange = ({ pickId, pickCounts }: ActionContext) => ({
  groupId: pickId('stockGroup'),
  counts: pickCounts(),
});

const pickSale = (context: ActionContext) => ({
  ...pickCountChange(context),
  price: 12.5,
  currency: 'USD',
});

const pickMove = ({ pickId }: ActionContext) => ({
  groupId: pickId('stockGroup'),
  toTankId: pickId('tank'),
});

function pickOccurrence({ pickRecord }: ActionContext) {
  const { id, dueAt } = pickRecord('reminder');
  return { reminderId: id, dueAt };
}

const ROOM_AND_TANK_ACTIONS: Record<string, Action> = {
  createRoom: ({ commit, pickText }) => commit(rooms.createRoom, { name: pickText() }),
  renameRoom: ({ commit, pickId, pickText }) =>
    commit(rooms.renameRoom, { roomId: pickId('room'), name: pickText() }),
  reorderRoom: ({ commit, pickId }) =>
    commit(rooms.reorderRoom, { roomId: pickId('room'), index: 0 }),
  deleteRoom: ({ commit, pickId }) => commit(rooms.deleteRoom, { roomId: pickId('room') }),
  createTank: ({ commit, pickId, pickText }) =>
    commit(tanks.createTank, { name: pickText(), roomId: pickId('room') }),
  createNumberedTanks: ({ commit }) =>
    commit(tanks.createNumberedTanks, { name: 'Jar 1', tankCount: 2 }),
  updateTank: ({ commit, pickId, pickText }) =>
    commit(tanks.updateTank, { tankId: pickId('tank'), notes: pickText() }),
  updateTanks: ({ commit, pickId }) =>
    commit(tanks.updateTanks, [{ tankId: pickId('tank'), roomId: pickId('room') }]),
  deleteTanks: ({ commit, pickId }) => commit(tanks.deleteTanks, { tankIds: [pickId('tank')] }),
  async restoreTank({ commit, device }) {
    const tank = device.records.tank.listAll().find(({ deleted }) => deleted);
    if (!tank) throw new NoTargetError('the device has no deleted tank');
    return commit(tanks.restoreTank, { tankId: tank.id });
  },
};

const STOCK_ACTIONS: Record<string, Action> = {
  createGroup: ({ commit, pickId, pickCounts }) =>
    commit(groups.createGroup, {
      tankId: pickId('tank'),
      commonName: 'Guppy',
      counts: pickCounts(),
    }),
  updateGroup: (context) =>
    context.commit(groups.updateGroup, { ...pickCountChange(context), notes: context.pickText() }),
  updateGroups: ({ commit, pickId }) =>
    commit(groups.updateGroups, [{ groupId: pickId('stockGroup'), listForSale: true }]),
  deleteGroup: ({ commit, pickId }) =>
    commit(groups.deleteGroup, { groupId: pickId('stockGroup') }),
  addToGroup: (context) => context.commit(adjustments.addToGroup, pickCountChange(context)),
  recordLoss: (context) => context.commit(adjustments.recordLoss, pickCountChange(context)),
  recountGroup: (context) => context.commit(adjustments.recountGroup, pickCountChange(context)),
  changeGender: ({ commit, pickId }) =>
    commit(adjustments.changeGender, {
      groupId: pickId('stockGroup'),
      fromGender: 'unsexed',
      toCounts: { male: 1, female: 1 },
    }),
  updateAdjustment: ({ commit, pickId, pickCounts }) =>
    commit(adjustments.updateAdjustment, {
      adjustmentId: pickId('stockAdjustment'),
      counts: pickCounts(),
    }),
  deleteAdjustment: ({ commit, pickId }) =>
    commit(adjustments.deleteAdjustment, { adjustmentId: pickId('stockAdjustment') }),
  splitGroup: (context) =>
    context.commit(moves.moveStock, { ...pickMove(context), counts: context.pickCounts() }),
  joinGroups({ commit, pickId, pickRecord }) {
    const { id, tankId } = pickRecord('stockGroup');
    const move = { groupId: pickId('stockGroup'), toTankId: tankId, joinGroupId: id };
    return commit(moves.moveStock, move);
  },
  moveStockInBulk: (context) => context.commit(moves.moveStockInBulk, [pickMove(context)]),
  markSold: (context) => context.commit(sales.markSold, pickSale(context)),
  markSoldInBulk: (context) =>
    context.commit(sales.markSoldInBulk, [pickSale(context), pickSale(context)]),
  updateSale: ({ commit, pickId, pickText }) =>
    commit(sales.updateSale, { saleId: pickId('sale'), buyerNote: pickText() }),
  undoSale: ({ commit, pickId }) => commit(sales.undoSale, { saleId: pickId('sale') }),
};

const CARE_ACTIONS: Record<string, Action> = {
  addLogEntry: ({ commit, pickId }) =>
    commit(logs.addLogEntry, { tankId: pickId('tank'), waterChangePct: 30 }),
  updateLogEntry: ({ commit, pickId, pickText }) =>
    commit(logs.updateLogEntry, { entryId: pickId('logEntry'), text: pickText() }),
  deleteLogEntry: ({ commit, pickId }) =>
    commit(logs.deleteLogEntry, { entryId: pickId('logEntry') }),
  saveLogEntry: async ({ commit, device, pickId, createPhotoFile }) =>
    commit(saveLogEntry, {
      entryId: device.generateId(),
      isNew: true,
      fields: { tankId: pickId('tank'), ph: 6.8 },
      photoEdits: { addedPhotos: [{ id: await createPhotoFile() }], removedPhotoIds: [] },
    }),
  createReminder: ({ commit, pickId, pickTimestamp }) =>
    commit(reminders.createReminder, {
      title: 'Water change',
      roomId: pickId('room'),
      dueAt: pickTimestamp(),
      repeat: 'daily',
      waterChangePct: 25,
    }),
  updateReminder: ({ commit, pickId, pickTimestamp }) =>
    commit(reminders.updateReminder, { reminderId: pickId('reminder'), dueAt: pickTimestamp() }),
  completeReminder: (context) =>
    context.commit(reminders.completeReminder, pickOccurrence(context)),
  skipReminder: (context) => context.commit(reminders.skipReminder, pickOccurrence(context)),
  snoozeReminder: ({ commit, pickId, pickTimestamp }) =>
    commit(reminders.snoozeReminder, {
      reminderId: pickId('reminder'),
      snoozedUntil: pickTimestamp(),
    }),
  deleteReminder: ({ commit, pickId }) =>
    commit(reminders.deleteReminder, { reminderId: pickId('reminder') }),
  addPhotos: async ({ commit, pickId, createPhotoFile }) =>
    commit(photos.addPhotos, {
      ownerType: 'tank',
      ownerId: pickId('tank'),
      photos: [{ id: await createPhotoFile() }],
    }),
  updatePhotoCaption: ({ commit, pickId, pickText }) =>
    commit(photos.updatePhotoCaption, { photoId: pickId('photo'), caption: pickText() }),
  deletePhoto: ({ commit, pickId }) => commit(photos.deletePhoto, { photoId: pickId('photo') }),
};

const CROSS_FEATURE_ACTIONS: Record<string, Action> = {
  runOperations: ({ commit, pickId, pickText }) =>
    commit(runOperations, [
      { operation: { op: 'createRoom', name: pickText() }, currency: 'USD' },
      { operation: { op: 'deletePhoto', photoId: pickId('photo') }, currency: 'USD' },
    ]),
  applyImportPlan: async ({ commit, device }) =>
    commit(applyImportPlan, await planImport(device.records, await readSheet(SPREADSHEET_TEXT))),
  async undoCommit({ commit, lastCommit }) {
    if (!lastCommit) throw new NoTargetError('the device has no commit to undo');
    return commit(undoCommit, lastCommit);
  },
  mergeBackup: ({ commit, random, backups }) => commit(mergeBackup, random.pickItem(backups)),
  revertToBackup: ({ commit, random, backups }) => commit(revertToBackup, random.pickItem(backups)),
};

export const ACTIONS: Record<string, Action> = {
  ...ROOM_AND_TANK_ACTIONS,
  ...STOCK_ACTIONS,
  ...CARE_ACTIONS,
  ...BREEDING_ACTIONS,
  ...CROSS_FEATURE_ACTIONS,
};
