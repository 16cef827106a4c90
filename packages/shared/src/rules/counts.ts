// Numbers as they read in a sentence.

export const formatNumber = (value: number): string =>
  value.toLocaleString('en-GB');

/** "1 rider", "1,200 riders" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const countPeople = (count: number): string =>
  countOf(count, 'person', 'people');
