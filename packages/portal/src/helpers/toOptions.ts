// Turns labels by value into the options of a select or a segmented control.

export const toOptions = <Value extends string>(
  labels: Record<Value, string>
) =>
  (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
