/** Returns the rows of one section of a flat list: its title and its items, or none if it is empty. */
export function createSection<Item>(title: string, items: Item[]): (string | Item)[] {
  return items.length > 0 ? [title, ...items] : [];
}
