// Lists of records, by their ids.

interface Identified {
  id: string;
}

export const idsOf = (records: readonly Identified[]): string[] =>
  records.map(({ id }) => id);

export const byId = <Row extends Identified>(records: readonly Row[]) =>
  new Map(records.map(record => [record.id, record]));
