/** The item at `index`, wrapping around the end of `items`. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index=${index} of length=${items.length}`);
  return item;
}
