// Puts an edit into words for the activity record.

type Facts = Record<string, string | number>;

/** "role from rider to manager, …". Empty when nothing differs. */
export const describeChanges = (before: Facts, after: Facts): string =>
  Object.entries(after)
    .filter(([fact, value]) => value !== before[fact])
    .map(([fact, value]) => `${fact} from ${before[fact]} to ${value}`)
    .join(', ');
