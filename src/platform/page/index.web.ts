import type { Page } from './types';

const USUAL_FONT_SIZE = 16;
/** react-native-web lets Space press buttons only. */
const PRESSED_BY_SPACE = '[role=switch], [role=checkbox], [role=tab], [role=menuitem]';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

let lastButton: HTMLElement | undefined;

function noteButton({ target }: FocusEvent): void {
  if (target instanceof HTMLButtonElement && !target.closest('[aria-modal]')) lastButton = target;
}

function moveWithin(group: Element, from: HTMLElement, key: string): void {
  const items = [...group.querySelectorAll<HTMLElement>(`[role=${from.role}]`)];
  const mirrored = document.dir === 'rtl' && /Left|Right/.test(key);
  const step = (STEPS[key] ?? 0) * (mirrored ? -1 : 1);
  items.at((items.indexOf(from) + step) % items.length)?.focus();
}

function onKey(event: KeyboardEvent): void {
  const { key, target, altKey, metaKey, repeat } = event;
  if (!(target instanceof HTMLElement) || altKey || metaKey) return;
  const group = target.closest('[role=menu], [role=tablist]');
  if (key === ' ' && target.matches(PRESSED_BY_SPACE)) {
    event.preventDefault();
    if (!repeat) target.click();
  } else if (group && key in STEPS) {
    event.preventDefault();
    moveWithin(group, target, key);
  }
}

export const page: Page = {
  textZoom: () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
  setTitle: (title) => void (document.title = title),
  listenToKeys() {
    const listening = new AbortController();
    document.addEventListener('keydown', onKey, listening);
    document.addEventListener('focusin', noteButton, listening);
    return () => listening.abort();
  },
  markFocus() {
    const button = lastButton;
    return () => {
      if (document.activeElement === document.body) button?.focus({ preventScroll: true });
    };
  },
};
