/** Makes a call so many times at the same moment, each with its index, and gives the answers. */
export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
