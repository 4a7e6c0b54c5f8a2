import type { SlicedTask } from '@/lib/domain/slicedTask';

/** The layout of `createJsonArraySource`. A line break is never inside a JSON string. */
const ARRAY_START = '[\n{';
const ITEM_BOUNDARY = '},\n{';
const ARRAY_END = '}\n]';
const BATCH_LENGTH = 128 * 1024;
/** Stands for a parsed array, with its index, while the rest of the document is parsed. */
const PLACEHOLDER_KEY = '\0array';

/** Parses the items from `start` to `end`. Throws when a boundary is inside an item. */
function* parseItems(text: string, start: number, end: number): SlicedTask<unknown[]> {
  const items: unknown[] = [];
  for (let offset = start; offset < end;) {
    yield offset / text.length;
    const boundary = text.indexOf(ITEM_BOUNDARY, offset + BATCH_LENGTH);
    const batchEnd = boundary < 0 || boundary >= end ? end : boundary + '}'.length;
    for (const item of JSON.parse(`[${text.slice(offset, batchEnd)}]`)) items.push(item);
    offset = batchEnd + ','.length;
  }
  return items;
}

function* parseArraysFirst(text: string): SlicedTask<unknown> {
  const arrays: unknown[][] = [];
  let outline = '';
  let offset = 0;
  for (let start; (start = text.indexOf(ARRAY_START, offset)) >= 0;) {
    const end = text.indexOf(ARRAY_END, start);
    if (end < 0) break;
    const placeholder = JSON.stringify({ [PLACEHOLDER_KEY]: arrays.length });
    outline += `${text.slice(offset, start)}\n${placeholder}`;
    arrays.push(yield* parseItems(text, start + '['.length, end + '}'.length));
    offset = end + ARRAY_END.length;
  }
  return JSON.parse(
    outline + text.slice(offset),
    (_key, value) => arrays[value?.[PLACEHOLDER_KEY]] ?? value
  );
}

/**
 * As `JSON.parse`. Arrays with one object per line, as this app writes them, are parsed in batches;
 * any other layout is parsed in one block.
 */
export function* parseJson(text: string): SlicedTask<unknown> {
  if (!text.includes(ARRAY_START)) return JSON.parse(text);
  try {
    return yield* parseArraysFirst(text);
  } catch {
    return JSON.parse(text);
  }
}
