// How a list is joined.

export const common = {
  and: '{{rest}} and {{last}}',
  or: '{{rest}} or {{last}}',
  more: '{{rest, number}} more',
} as const;
