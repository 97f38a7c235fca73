/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused field, such as one in a sheet
 * that is still sliding in. A phone does not, so this undoes it.
 */
export function preventClippedScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
}
