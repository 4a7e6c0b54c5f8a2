import { Dimensions } from 'react-native';

interface Fiber {
  memoizedProps?: { maxFontSizeMultiplier?: number };
  return: Fiber | null;
}

const TEXT_SELECTOR = ':is([dir="auto"], [dir="auto"] > span, input):not([data-scaled])';

/** react-native-web does not pass `maxFontSizeMultiplier` to the DOM, so it is read from React. */
function findMaxMultiplier(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber: Fiber | null = Reflect.get(element, fiberKey ?? '');
  for (let depth = 0; fiber && depth < 6; depth++, fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleNewText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const scale = Math.min(fontScale, findMaxMultiplier(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Imitates a phone's text size setting, until the window is resized. */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
