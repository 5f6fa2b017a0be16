/** "Maria de la Cruz" is MC, and "Tom" is T. */
export function initials(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
}
