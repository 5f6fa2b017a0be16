// A group of choices, or a month of days, is one stop for Tab, and the arrow keys move within it.

const GROUP = '[role=radiogroup], [data-month]';
const ITEM = ':is([role=radio], button):not([aria-disabled=true])';
const CHOSEN = '[aria-checked=true], [aria-pressed=true]';

const itemsOf = group => [...group.querySelectorAll(ITEM)];

const entranceOf = items =>
  [':focus', CHOSEN, '[aria-current]', '*']
    .map(mark => items.find(item => item.matches(mark)))
    .find(Boolean);

function leaveOneStopEach() {
  for (const items of [...document.querySelectorAll(GROUP)].map(itemsOf)) {
    const entrance = entranceOf(items);
    for (const item of items) item.tabIndex = item === entrance ? 0 : -1;
  }
}

function neighbour(item, items, key) {
  const { x, width } = item.getBoundingClientRect();
  const isInLine = other => {
    const { left, right } = other.getBoundingClientRect();
    return left <= x + width / 2 && x + width / 2 <= right;
  };
  const before = items.slice(0, items.indexOf(item)).reverse();
  const after = items.slice(items.indexOf(item) + 1);
  return {
    ArrowLeft: before[0],
    ArrowRight: after[0],
    ArrowUp: before.find(isInLine),
    ArrowDown: after.find(isInLine),
    Home: items[0],
    End: items.at(-1),
  }[key];
}

function destinationOf({ target, key }) {
  const group = target.closest(GROUP);
  if (group) return neighbour(target, itemsOf(group), key);

  const searching = key === 'ArrowDown' && target.matches('[role=searchbox]');
  const results = searching && target.closest('[role=dialog]')?.querySelector(GROUP);
  return results && entranceOf(itemsOf(results));
}

export function followArrowKeys() {
  function onKeyDown(event) {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.key === 'Tab') leaveOneStopEach();
    const destination = destinationOf(event);
    if (!destination) return;
    event.preventDefault();
    destination.focus();
  }
  // Caught on its way down, because text inputs keep their keys from bubbling.
  document.addEventListener('keydown', onKeyDown, true);
}
