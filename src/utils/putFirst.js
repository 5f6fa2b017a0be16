/** The items that pass the test, then the rest, each in their old order. */
export const putFirst = (items, test) => [
  ...items.filter(test),
  ...items.filter(item => !test(item)),
];
