import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

function getFontScale(): number {
  return Number(localStorage.getItem('fontScale') ?? 1);
}

/** react-native-web drops the scaling props before the DOM, so they are read from the component above `element`. */
function getTextProps(element: HTMLElement): TextProps {
  const properties = Object.entries(element) as [string, Fiber][];
  const elementFiber = properties.find(([key]) => key.startsWith('__reactFiber'))?.[1];
  for (let fiber = elementFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier !== undefined) {
      return fiber.memoizedProps;
    }
  }
  return {};
}

/** `preview.css` applies these properties over the sizes that React sets. */
function setTextSize(element: HTMLElement, fontSize: number, lineHeight: number): void {
  element.dataset.scaledText = '';
  element.style.setProperty('--font-size', `${fontSize}px`);
  element.style.setProperty('--line-height', lineHeight ? `${lineHeight}px` : 'normal');
}

function scaleText(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[data-scaled-text]')) {
    delete element.dataset.scaledText;
  }
  if (getFontScale() === 1) {
    return;
  }
  const texts = [...document.querySelectorAll<HTMLElement>('[dir], span')].map((element) => {
    const { maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
    const scale = Math.min(getFontScale(), maxFontSizeMultiplier ?? 1);
    const style = getComputedStyle(element);
    const fontSize = parseFloat(style.fontSize) * scale;
    return { element, adjustsFontSizeToFit, fontSize, lineHeight: parseFloat(style.lineHeight) * scale };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    setTextSize(element, fontSize, lineHeight);
  }
  for (const { element, fontSize, lineHeight, adjustsFontSizeToFit } of texts) {
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      setTextSize(
        element,
        Math.floor((fontSize * element.clientWidth) / element.scrollWidth) - 1,
        lineHeight,
      );
    }
  }
}

/**
 * Stands in for the phone's text size setting, which a browser lacks. Set `fontScale` in local storage, such as
 * 2 for 200%; it applies when the window is next resized.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
    Object.assign(window, { fontScale: getFontScale() });
    requestAnimationFrame(scaleText);
  });
  new MutationObserver(scaleText).observe(document.body, { childList: true, subtree: true });
}
