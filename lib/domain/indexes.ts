import { createIndex } from './selectors';

export const listAdjustmentsByGroup = createIndex('stockAdjustment', (item) => item.stockGroupId);
export const listAdjustmentsByTransfer = createIndex('stockAdjustment', (item) => item.transferId);
export const listAdjustmentsByTank = createIndex('stockAdjustment', (item) => item.tankId);
export const listSalesByGroup = createIndex('sale', (sale) => sale.stockGroupId);
export const listSalesByTank = createIndex('sale', (sale) => sale.tankId);
export const listLogEntriesByTank = createIndex('logEntry', (entry) => entry.tankId);
export const listLogEntriesByBrood = createIndex('logEntry', (entry) => entry.broodId);
export const listPhotosByOwner = createIndex('photo', (photo) => photo.ownerId);
export const listBroodsByTank = createIndex('brood', (brood) => brood.tankId);
