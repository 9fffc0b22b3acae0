import type { Page } from '@playwright/test';

/** Runs in the page, so it holds all that it calls. */
function findFaults(mayBeShortened: string[]): string[] {
  const SLACK = 1.5;
  const IS_CODE = /\d|^[A-Z]{16}$/;
  const faults = new Set<string>();
  const sheet = [...document.querySelectorAll('[data-testid=sheet-backdrop]')].at(-1)?.parentElement;
  const drawn: { node: Text; box: DOMRect; scroller: Element | undefined }[] = [];

  function boxesOf(node: Text, start: number, end: number): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function check(node: Text, parent: HTMLElement): void {
    const text = node.data.trim();
    const isFree = mayBeShortened.some((part) => parent.textContent.includes(part));
    // A space may hang over the edge.
    let boxes = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
      boxesOf(node, index, index + word.length),
    );
    let scroller: Element | undefined;
    for (let frame: Element | null = parent; frame && !scroller; frame = frame.parentElement) {
      const style = getComputedStyle(frame);
      if (style.opacity === '0') return;
      if (style.overflowX === 'visible') continue;
      const edge = frame.getBoundingClientRect();
      const scrollsAcross = /auto|scroll/.test(style.overflowX);
      const scrollsDown = /auto|scroll/.test(style.overflowY);
      if (scrollsAcross || scrollsDown) scroller = frame;
      const isBelow = (box: DOMRect) => !scrollsDown && box.top + box.height * 0.75 > edge.bottom;
      const isBeside = (box: DOMRect) =>
        !scrollsAcross && (box.right > edge.right + SLACK || box.left < edge.left - SLACK);
      const hasEllipsis = style.textOverflow === 'ellipsis';
      const isCut = boxes.some((box) => isBelow(box) || isBeside(box));
      const isPreview = isFree && (hasEllipsis || !boxes.some(isBeside));
      if (isCut && !isPreview) faults.add(`${hasEllipsis ? 'Shortened' : 'Clipped'}: ${text}`);
      boxes = boxes
        .filter((box) => !isBelow(box) && !(hasEllipsis && box.left >= edge.right))
        .map((box) =>
          hasEllipsis ? new DOMRect(box.x, box.y, Math.min(box.right, edge.right) - box.x, box.height) : box,
        );
    }

    const control = parent
      .closest('button, [role=button], [role=tab], [role=radio]')
      ?.getBoundingClientRect();
    if (control && boxes.some((box) => box.right > control.right + SLACK || box.left < control.left - SLACK))
      faults.add(`Sticks out of its control: ${text}`);
    for (const { 0: word, index } of isFree ? [] : node.data.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}]+/gu)) {
      const lines = new Set(boxesOf(node, index, index + word.length).map(({ top }) => Math.round(top)));
      if (lines.size > 1 && !IS_CODE.test(text)) faults.add(`Broken inside a word: ${word}`);
    }
    drawn.push(...boxes.map((box) => ({ node, box, scroller })));
  }

  const walker = document.createTreeWalker(sheet ?? document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const parent = node.parentElement;
    if (!parent?.checkVisibility({ visibilityProperty: true }) || !/[\p{L}\p{N}]/u.test(node.data)) continue;
    if (!parent.closest('[aria-hidden=true], [aria-live][style*=clip]')) check(node, parent);
  }

  for (const [index, a] of drawn.entries()) {
    for (const b of drawn.slice(index + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      // The box of a line is taller than its letters.
      if (
        a.node !== b.node &&
        a.scroller === b.scroller &&
        across > SLACK &&
        down > Math.min(a.box.height, b.box.height) / 2
      )
        faults.add(`Overlap: ${a.node.data} / ${b.node.data}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');
  return [...faults];
}

/** Text of the top screen or sheet that is cut off, overlaps, or breaks inside a word. */
export function layoutFaults(page: Page, mayBeShortened: string[]): Promise<string[]> {
  return page.evaluate(findFaults, mayBeShortened);
}

/** Enlarges text and leaves all else, as a phone's text size setting does. */
export async function scaleText(page: Page, factor: number): Promise<void> {
  await page.evaluate((scale) => {
    const sheet = new CSSStyleSheet();
    // Icons, initials and the tab bar cap their own size on a phone, which the web build cannot express.
    const scalable = ':not([style*=ionicons], [data-testid=avatar] *, [role=tab][data-testid^=nav-] *)';
    const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules]);
    for (const property of scale === 1 ? [] : ['font-size', 'line-height']) {
      const enlarge = (selector: string, pixels: number) =>
        sheet.insertRule(`${selector}${scalable} { ${property}: ${pixels * scale}px !important }`);
      for (let pixels = 8; pixels <= 40; pixels++) enlarge(`[style*="${property}: ${pixels}px"]`, pixels);
      for (const rule of rules) {
        if (!(rule instanceof CSSStyleRule) || !rule.selectorText.startsWith('.r-')) continue;
        const value = rule.style.getPropertyValue(property);
        if (value.endsWith('px')) enlarge(rule.selectorText, parseFloat(value));
      }
    }
    document.adoptedStyleSheets = [sheet];
  }, factor);
}
