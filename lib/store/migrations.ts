import type { RecordType } from '@/lib/domain/schemas';

/** The records of each type, in the shape of some schema version. */
export type UntypedTables = Record<RecordType, readonly unknown[]>;

/** Converts records to the next schema version. It must be pure, and must keep `updatedAt`. */
export type Migration = (tables: UntypedTables) => UntypedTables;

/** Entry `n` converts version `n + 1` to `n + 2`. The store, snapshots and backups all use it. */
export const MIGRATIONS: readonly Migration[] = [];

export function getSchemaVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export const SCHEMA_VERSION = getSchemaVersion(MIGRATIONS);

export function migrateTables(
  tables: UntypedTables,
  sourceVersion: number,
  migrations: readonly Migration[]
): UntypedTables {
  return migrations.slice(sourceVersion - 1).reduce((result, migrate) => migrate(result), tables);
}
