import { waitForStableLayout } from './preview';

// Runs in the page, so it can use nothing from outside its own body.
function collectFaults() {
  const TOLERANCE = 1;
  const MIN_TOUCH_SIZE = 44;
  const root = document.querySelector('[role=alertdialog]') ?? document.querySelector('#root');

  const getBox = (node) => node.getBoundingClientRect();
  const getName = (node) => node.getAttribute('aria-label') ?? node.textContent;
  const isScrollView = (node) => getComputedStyle(node).overflowY === 'auto';
  const listAncestors = (node) =>
    node.parentElement ? [node.parentElement, ...listAncestors(node.parentElement)] : [];
  const findScrollView = (node) => listAncestors(node).find(isScrollView);
  const findExposed = (selector) =>
    [...root.querySelectorAll(selector)].filter((node) => !node.closest('[aria-hidden=true]'));

  function isClipped(node) {
    let { left, right, top, bottom } = getBox(node);
    for (const ancestor of listAncestors(node)) {
      const box = getBox(ancestor);
      if (isScrollView(ancestor)) {
        // Scrolling reaches everything below the start of the content.
        top = Math.min(top + ancestor.scrollTop, box.top);
        bottom = box.bottom;
      }
      const overflow = Math.max(
        box.left - left,
        right - box.right,
        box.top - top,
        bottom - box.bottom,
      );
      if (getComputedStyle(ancestor).overflow !== 'visible' && overflow > TOLERANCE) {
        return true;
      }
    }
    return node.scrollWidth > node.clientWidth + TOLERANCE;
  }

  function hasOverlap(firstNode, secondNode) {
    const [first, second] = [getBox(firstNode), getBox(secondNode)];
    return (
      !firstNode.contains(secondNode) &&
      findScrollView(firstNode) === findScrollView(secondNode) &&
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  const isTooSmall = (node) => Math.min(node.offsetWidth, node.offsetHeight) < MIN_TOUCH_SIZE;
  const controlSelector = '[role=button], [role=link], [role=tab], [role=switch]';
  const nodes = findExposed(`[dir=auto], [role=img], ${controlSelector}`);

  return [
    ...(nodes.length === 0 ? ['no content'] : []),
    ...findExposed(controlSelector)
      .filter(isTooSmall)
      .map((node) => `too small: ${getName(node)}`),
    ...nodes.filter(isClipped).map((node) => `clipped: ${getName(node)}`),
    ...nodes.flatMap((node, index) =>
      nodes
        .slice(index + 1)
        .filter((laterNode) => hasOverlap(node, laterNode))
        .map((laterNode) => `overlap: ${getName(node)} and ${getName(laterNode)}`),
    ),
  ];
}

/** Lists the text, codes and controls of the top screen that overlap, are clipped or too small. */
export async function findLayoutFaults(page) {
  await waitForStableLayout(page);
  return page.evaluate(collectFaults);
}
