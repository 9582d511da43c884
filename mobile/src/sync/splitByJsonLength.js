/**
 * Splits `items`, in order, into groups `{ items, length }`, where `length` is that of the group's JSON text.
 * An item that alone exceeds `maxLength` gets a group of its own.
 */
export function splitByJsonLength(items, { maxLength, maxCount = Infinity }) {
  const groups = [];
  let group;
  for (const item of items) {
    // A comma or the closing bracket follows each item.
    const itemLength = JSON.stringify(item).length + 1;
    if (!group || group.items.length === maxCount || group.length + itemLength > maxLength) {
      group = { items: [], length: '['.length };
      groups.push(group);
    }
    group.items.push(item);
    group.length += itemLength;
  }
  return groups;
}
