/** Returns "1 day" or "3 days". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the truthy parts of a caption with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Adapts a label to the middle of a sentence. Text with further capitals is left as it is. */
export function lowerFirstLetter(text) {
  return /^[A-Z][^A-Z]*$/.test(text) ? text.toLowerCase() : text;
}

/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}
