import type { Page } from '@playwright/test';

/** react-native-web's `Dimensions` reports this constant, and has no setter in a browser. */
const FONT_SCALE_LITERAL = 'fontScale: 1,';

/** Runs in the page before React loads. Sizes each text as React Native does at `fontScale`. */
function installTextScaler(fontScale: number) {
  const TEXT_SELECTOR =
    '[dir=auto], [dir=auto] [class*=r-fontSize], input, textarea';
  // Data attributes hold the scaled sizes, so the styles that React sets stay readable.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-font-size] {
    font-size: attr(data-font-size px) !important;
    line-height: attr(data-line-height px, normal) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);

  // react-native-web keeps the scaling props out of the DOM. Nested texts inherit them.
  const getInheritedProp = (element: HTMLElement, propName: string) => {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.[propName] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[propName];
  };

  const scaleText = (element: HTMLElement) => {
    if (getInheritedProp(element, 'allowFontScaling') === false) {
      return;
    }
    const multiplier = Math.min(
      fontScale,
      getInheritedProp(element, 'maxFontSizeMultiplier') || Infinity,
    );
    delete element.dataset.fontSize;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaledSize = Number.parseFloat(fontSize) * multiplier;
    element.dataset.fontSize = `${scaledSize}`;
    element.dataset.lineHeight = `${Number.parseFloat(lineHeight) * multiplier}`;

    if (
      getInheritedProp(element, 'adjustsFontSizeToFit') &&
      element.scrollWidth > element.clientWidth
    ) {
      const fitRatio = element.clientWidth / element.scrollWidth;
      element.dataset.fontSize = `${Math.floor(scaledSize * fitRatio)}`;
    }
  };

  const listChangedElements = (mutation: MutationRecord) =>
    mutation.type === 'attributes'
      ? [mutation.target]
      : [...mutation.addedNodes]
          .filter(node => node instanceof HTMLElement)
          .flatMap(node => [node, ...node.querySelectorAll('*')]);

  new MutationObserver(mutations =>
    mutations
      .flatMap(listChangedElements)
      .filter(element => element.matches(TEXT_SELECTOR))
      .forEach(scaleText),
  ).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}

/** Emulates a phone's system text size, which a browser lacks. Call it before `openApp`. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(installTextScaler, fontScale);
  await page.route('**/assets/index-*.js', async route => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (!bundle.includes(FONT_SCALE_LITERAL)) {
      throw new Error(`${response.url()} lacks "${FONT_SCALE_LITERAL}"`);
    }
    await route.fulfill({
      response,
      body: bundle.replaceAll(FONT_SCALE_LITERAL, `fontScale: ${fontScale},`),
    });
  });
}
