const DEFAULT_PAGE_SIZE = 30;

/** Returns the page of `items` after `cursor`, which is the id of the previous page's last item. */
export function getPage(items, { cursor, limit = DEFAULT_PAGE_SIZE }) {
  const startIndex = items.findIndex(item => item.id === cursor) + 1;
  const endIndex = startIndex + Number(limit);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? items[endIndex - 1].id : null,
  };
}
