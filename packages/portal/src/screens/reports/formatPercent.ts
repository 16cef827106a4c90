// A rate in words: "4.2%", or a dash while there is nothing to go by.

export const formatPercent = (percent: number | null, digits = 0): string =>
  percent === null ? '–' : `${Number(percent.toFixed(digits))}%`;
