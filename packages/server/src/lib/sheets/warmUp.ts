// Reads a made-up workbook. Until the engine has compiled the code that this
// runs, a real one takes twice as long.

import * as XLSX from '@e965/xlsx';
import { readSheet } from './readSheet';

const ROWS = 2000;
const READS = 6;

export async function warmUp(): Promise<void> {
  const uploadedAt = new Date();
  const roster = XLSX.utils.json_to_sheet(
    Array.from({ length: ROWS }, (_, index) => ({
      email: `${index}@example.invalid`,
      date: uploadedAt,
      direction: 'To work',
      route: 'A',
      stop: 'B',
      time: '05:00',
    }))
  );
  const content: Buffer = XLSX.write(XLSX.utils.book_new(roster), {
    type: 'buffer',
    bookSST: true,
    compression: true,
  });
  for (let read = 0; read < READS; read++)
    await readSheet({ name: '', content }, { kind: 'shifts', uploadedAt });
}
