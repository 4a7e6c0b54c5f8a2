import type { TankLabel } from '@/lib/domain/labels/tankLabel';
import type { PrintableDocument } from '@/lib/services/printing';

/** In points. */
const PAPER_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
export type Paper = keyof typeof PAPER_SIZES;

export const LABELS_PER_PAGE = 12;
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|VE|PR)\b/;
const MAX_LARGE_NAME_LENGTH = 14;

// Widths are relative to the page, because iOS and Android scale CSS lengths differently in print.
const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { font-family: -apple-system, Roboto, sans-serif; color: black; }
  section { padding: 7% 5% 0; font-size: 0; }
  section + section { break-before: page; }
  article { display: inline-flex; vertical-align: top; align-items: center; width: 50%; aspect-ratio: 2.45;
    overflow: hidden; padding: 0 1.5% 0 0.5%; border: 0.5pt dashed darkgray; break-inside: avoid; }
  svg { flex: none; width: 38%; }
  div { min-width: 0; }
  h1 { font-size: 19pt; line-height: 1.15; margin-bottom: 3pt; overflow-wrap: anywhere; }
  h1.long { font-size: 11pt; max-height: 3.45em; overflow: hidden; }
  p { font-size: 9.5pt; line-height: 1.3; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
  p.room { font-size: 7pt; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; color: dimgray; }`;

export function getDefaultPaper(languageTag: string): Paper {
  return LETTER_REGIONS.test(languageTag) ? 'Letter' : 'A4';
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderLabel({ name, roomName, inhabitantLines, qrCode }: TankLabel): string {
  const nameClass = name.length > MAX_LARGE_NAME_LENGTH ? 'long' : '';
  const inhabitants = inhabitantLines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
  return `<article>
    <svg viewBox="${qrCode.viewBox}" shape-rendering="crispEdges"><path d="${qrCode.path}"/></svg>
    <div><p class="room">${escapeHtml(roomName)}</p><h1 class="${nameClass}">${escapeHtml(name)}</h1>${inhabitants}</div>
  </article>`;
}

export function buildLabelSheet(labels: readonly TankLabel[], paper: Paper): PrintableDocument {
  let pages = '';
  for (let start = 0; start < labels.length; start += LABELS_PER_PAGE) {
    const pageLabels = labels.slice(start, start + LABELS_PER_PAGE);
    pages += `<section>${pageLabels.map(renderLabel).join('')}</section>`;
  }
  const name = 'Tank labels';
  const head = `<meta charset="utf-8"><title>${name}</title><style>@page { size: ${paper}; margin: 0; }${STYLES}</style>`;
  return {
    name,
    ...PAPER_SIZES[paper],
    html: `<!DOCTYPE html><html lang="en"><head>${head}</head><body>${pages}</body></html>`,
  };
}
