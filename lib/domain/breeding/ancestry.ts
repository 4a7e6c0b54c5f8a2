import type { Records } from '@/lib/domain/records';
import type { Brood, StoredStockGroup } from '@/lib/domain/schemas';
import { memoizeSelector } from '@/lib/domain/selectors';
import { compareStrings } from '@/lib/utils/text';

import { listParentGroups } from './selectors';
import { getOriginId } from './splits';

type ParentsByBrood = ReadonlyMap<string, readonly StoredStockGroup[]>;

export interface AncestryNode {
  group: StoredStockGroup;
  generation: number;
  parents: AncestryNode[];
}

export type Kinship =
  | { kind: 'siblings' }
  | { kind: 'directAncestor' | 'sharedParent' | 'sharedGrandparent'; ancestor: StoredStockGroup };

/** Parents and grandparents. */
export const ANCESTRY_DEPTH = 2;

function descendsFromBrood(
  parentsByBrood: ParentsByBrood,
  group: StoredStockGroup,
  broodId: string
): boolean {
  const broodIds = new Set([group.broodId]);
  for (const id of broodIds) {
    if (id === null) continue;
    for (const parent of parentsByBrood.get(id) ?? []) broodIds.add(parent.broodId);
  }
  return broodIds.has(broodId);
}

/**
 * The parents of each brood, without loops. Two devices can each make a valid change that forms a
 * loop when merged. Every loop has a link to a parent from a brood that is not older, so only those
 * links are checked, in an order that is the same on every device.
 */
const selectParentsByBrood = memoizeSelector(['brood', 'stockGroup'], (records): ParentsByBrood => {
  const getSortKey = (brood: Brood | undefined) => (brood ? brood.createdAt + brood.id : '');
  const broods = records.brood
    .listAll()
    .sort((left, right) => compareStrings(getSortKey(left), getSortKey(right)));
  const isFromOlderBrood = ({ broodId }: StoredStockGroup, brood: Brood) =>
    broodId === null || getSortKey(records.brood.get(broodId)) < getSortKey(brood);

  const parentsByBrood = new Map(
    broods.map((brood) => [
      brood.id,
      listParentGroups(records, brood).filter((parent) => isFromOlderBrood(parent, brood)),
    ])
  );
  for (const brood of broods) {
    const parents = listParentGroups(records, brood).filter(
      (parent) =>
        isFromOlderBrood(parent, brood) || !descendsFromBrood(parentsByBrood, parent, brood.id)
    );
    parentsByBrood.set(brood.id, parents);
  }
  return parentsByBrood;
});

/** The parents of a brood, without one that would close a loop. */
export function listLineageParents(
  records: Records,
  broodId: string | null
): readonly StoredStockGroup[] {
  return (broodId && selectParentsByBrood(records).get(broodId)) || [];
}

export function isDescendantOfBrood(
  records: Records,
  group: StoredStockGroup,
  broodId: string
): boolean {
  return descendsFromBrood(selectParentsByBrood(records), group, broodId);
}

const selectGenerationCache = memoizeSelector(
  ['brood', 'stockGroup'],
  () => new Map<string, number>()
);

/** 1 for F1: one more than the later generation of the parents. 0 when `broodId` is null. */
export function getGeneration(records: Records, broodId: string | null): number {
  if (broodId === null) return 0;
  const cache = selectGenerationCache(records);
  let generation = cache.get(broodId);
  if (generation === undefined) {
    const parents = listLineageParents(records, broodId);
    generation = 1 + Math.max(0, ...parents.map((group) => getGeneration(records, group.broodId)));
    cache.set(broodId, generation);
  }
  return generation;
}

export function buildAncestryTree(
  records: Records,
  group: StoredStockGroup,
  depth = ANCESTRY_DEPTH
): AncestryNode {
  const parents = depth > 0 ? listLineageParents(records, group.broodId) : [];
  return {
    group,
    generation: getGeneration(records, group.broodId),
    parents: parents.map((parent) => buildAncestryTree(records, parent, depth - 1)),
  };
}

function flattenTree(node: AncestryNode, depth = 0): { group: StoredStockGroup; depth: number }[] {
  const ancestors = node.parents.flatMap((parent) => flattenTree(parent, depth + 1));
  return [{ group: node.group, depth }, ...ancestors];
}

/**
 * The closest recorded relation of two groups, within two generations. A group and its splits count
 * as one ancestor. Without `second`, the fish of `first` are paired with each other.
 */
export function findKinship(
  records: Records,
  first: StoredStockGroup,
  second: StoredStockGroup = first
): Kinship | undefined {
  if (first.broodId !== null && first.broodId === second.broodId) return { kind: 'siblings' };

  const secondRelatives = flattenTree(buildAncestryTree(records, second));
  const [closest] = flattenTree(buildAncestryTree(records, first))
    .flatMap((left) =>
      secondRelatives
        .filter((right) => getOriginId(records, left.group) === getOriginId(records, right.group))
        .map((right) => ({
          ancestor: left.depth <= right.depth ? left.group : right.group,
          minDepth: Math.min(left.depth, right.depth),
          maxDepth: Math.max(left.depth, right.depth),
        }))
    )
    .filter(({ maxDepth }) => maxDepth > 0)
    .sort((left, right) => left.minDepth - right.minDepth || left.maxDepth - right.maxDepth);

  if (!closest) return undefined;
  const { ancestor, minDepth, maxDepth } = closest;
  if (minDepth === 0) return { kind: 'directAncestor', ancestor };
  return { kind: maxDepth === 1 ? 'sharedParent' : 'sharedGrandparent', ancestor };
}
