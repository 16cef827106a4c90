// A plant with three shifts and two riders, and shorthands for loading its rosters.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import Papa from 'papaparse';
import { openPlant } from '../roster/plant';
import { text, xlsx } from './files';

/** As Excel opens it: numbers, dates and times become what they look like. */
function asTyped(cell: string) {
  if (/^-?\d+$/.test(cell)) return Number(cell);
  if (/^\d{4}-\d\d-\d\d$/.test(cell)) return new Date(cell);
  return /^\d\d:\d\d$/.test(cell)
    ? new Date(`1899-12-30T${cell}Z`)
    : cell || null;
}

export async function rosterPlant(
  server,
  { format = 'csv', capacity = 40 } = {}
) {
  const plant = await openPlant(server, capacity);
  const domain = `${plant.org.id}.test`;
  const add = (fullName: string, name: string, staffNumber: string) =>
    plant.addRider({ fullName, staffNumber, email: `${name}@${domain}` });
  const on = (endpoint, { id }, input = {}) =>
    server.ok(plant.admin, endpoint, { params: { id }, ...input });

  /** "@@" stands for the plant's mail domain. */
  async function preview(...lines: string[]) {
    const content = lines.join('\n').replaceAll('@@', `@${domain}`);
    const rows = Papa.parse<string[]>(content, {
      delimiter: content.includes(';') ? ';' : ',',
    }).data;
    const file =
      format === 'csv'
        ? text(content)
        : await xlsx(rows.map(row => row.map(asTyped)));
    return server.ok(plant.admin, importsApi.upload, { file });
  }
  const confirm = job => on(importsApi.confirm, job);

  return {
    ...plant,
    ilse: await add('Ilse Brandt', 'ilse', '0021'),
    jose: await add('José Núñez', 'jose', '0022'),
    on,
    preview,
    confirm,
    load: async (...lines: string[]) => confirm(await preview(...lines)),
    answer: (job, body) => on(importsApi.recheck, job, { body }),
    refusalOf: async ({ id }) =>
      (await server.call(plant.admin, importsApi.confirm, { params: { id } }))
        .body.code,
  };
}
