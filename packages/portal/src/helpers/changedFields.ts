// Sending only what was edited keeps another admin's change to the rest.

export const changedFields = <Fields extends object>(
  before: NoInfer<Partial<Fields>>,
  after: Fields
) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields])
    )
  ) as Partial<Fields>;

/** What is stored as this admin sent it is theirs, even if the reply was lost. */
export const fieldsChangedByOthers = <Fields extends object>(
  opened: Fields,
  sent: Partial<Fields>,
  stored: Fields
) => Object.keys(changedFields(sent, changedFields(opened, stored)));
