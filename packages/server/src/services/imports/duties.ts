// Reads what a cell says that someone works: a shift's name or code, hours, a
// word for off, or a code that an admin has explained.

import { MAX_CODES_LISTED } from '@shiftline/shared/contracts/admin/importQuestions';
import type {
  Cells,
  SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import type { Duty } from '@shiftline/shared/contracts/roster';
import { nameHours } from '@shiftline/shared/rules/shifts';
import { ImportCodeEntity } from '../../db/entities/ImportPerson';
import { eachInTurns } from '../../lib/batches';
import { memoize, onlyIdOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { SheetRow } from '../../lib/sheets/readTable';
import { tidy } from '../../lib/sheets/text';
import {
  parseHours,
  parseTime,
  startsPastMidnight,
  timeAfterDate,
} from '../../lib/sheets/times';
import { isOff, isWorking } from '../../lib/sheets/words';
import type { Context, Tenant, Tx } from '../context';
import { readShifts } from '../shifts/shifts';
import { brokenFormula, problem } from './rowResult';

/** Punctuation counts, since "/" and "(/)" are codes too. */
const codeKey = (text: string) => tidy(text).toLowerCase();

const MAX_STATUSES_LISTED = 10;

/** A workbook gives midnight as a plain date. */
const withoutDate = (text: string) =>
  timeAfterDate(text) ?? text.replace(/^\d{4}-\d\d-\d\d$/, '00:00');

/** Set for a text that no answer of the admin's could settle. */
const faultIn = (field: SheetField, text: string) =>
  startsPastMidnight(text)
    ? problem(field, 'startsPastMidnight', { hours: text })
    : brokenFormula({ [field]: text }, field);

/** Why `dutyOf` gave nothing for it. */
export const whyUnread = (field: SheetField, code: string) =>
  faultIn(field, code) ?? problem(field, 'unknownCode', { code });

export async function readDuties(ctx: Context, { orgId }: Tenant) {
  const shifts = await readShifts(ctx, { orgId });
  const explained = await ctx.db.findBy(ImportCodeEntity, { orgId });
  const meanings = new Map(
    explained.map(({ code, meaning }) => [code, meaning])
  );

  function dutyMeant(meaning: string | undefined): Duty | undefined {
    if (meaning === 'off' || meaning === 'no_bus') return { kind: meaning };
    const shift = shifts.find(({ id }) => id === meaning);
    return shift && { kind: 'shift', shiftId: shift.id };
  }

  const plainDuty = memoize((text: string): Duty | undefined => {
    const named = shifts.find(({ name, codes }) =>
      [name, ...codes].map(codeKey).includes(codeKey(text))
    );
    if (named || isOff(text)) return dutyMeant(named?.id ?? 'off');
    const hours = parseHours(text);
    const start = text.includes(':') && parseTime(text);
    const timed = shifts.filter(shift =>
      hours ? nameHours(shift) === nameHours(hours) : shift.startTime === start
    );
    return (
      dutyMeant(onlyIdOf(timed)) ??
      (hours ? { kind: 'hours', ...hours } : undefined)
    );
  });

  const uses = new Map<
    string,
    { code: string; cells: number; meaning?: string; duty?: Duty }
  >();
  const useOf = memoize((code: string) => {
    const [key, meaning] = [codeKey(code), meanings.get(codeKey(code))];
    const use = uses.get(key) ?? {
      code,
      cells: 0,
      meaning,
      duty: dutyMeant(meaning),
    };
    uses.set(key, use);
    return use;
  });
  const unknownStatuses = new Set<string>();

  /** Undefined for an unknown code. The admin is asked about it if it `isNeeded`. */
  function dutyOf(text: string, isNeeded = true): Duty | undefined {
    const plain = plainDuty(text);
    if (plain) return plain;
    const use = useOf(text);
    if (use.duty || isNeeded) use.cells++;
    return use.duty;
  }

  const knownDuty = (text: string) => plainDuty(text) ?? useOf(text).duty;

  const stopsWork = memoize((status: string) => {
    const { kind } = knownDuty(status) ?? {};
    if (!kind && !isWorking(status)) unknownStatuses.add(status);
    return kind === 'off' || kind === 'no_bus';
  });

  return {
    shifts,
    dutyMeant,
    dutyOf,
    knownDuty,

    /** The cell that says what a row's person works. A status of off outranks the rest. */
    dutyCell({ shift, start, end, status, time }: Cells) {
      const hours =
        start && [...new Set([start, end ?? start])].map(withoutDate).join('-');
      if (status && stopsWork(status))
        return { field: 'status', text: status } as const;
      if (time && plainDuty(time)?.kind === 'off')
        return { field: 'time', text: time } as const;
      const isOffDay = shift && plainDuty(shift)?.kind === 'off';
      if (hours && !isOffDay && (plainDuty(hours) || !shift))
        return { field: 'start', text: hours } as const;
      return shift ? ({ field: 'shift', text: shift } as const) : undefined;
    },

    /** Only that someone is off is stored, never why. */
    forgetReasons: (rows: SheetRow[]) =>
      eachInTurns(rows, ({ cells, days }) => {
        const texts: Record<string, string | undefined> = days ?? cells;
        for (const key of days
          ? Object.keys(days)
          : ['shift', 'start', 'end', 'status', 'time'])
          if (texts[key] && plainDuty(texts[key])?.kind === 'off')
            texts[key] = 'Off';
      }),

    findings() {
      const used = [...uses.values()]
        .filter(({ code, cells }) => cells > 0 && !faultIn('shift', code))
        .sort((a, b) => b.cells - a.cells);
      return {
        unknownCodes: used
          .flatMap(({ code, cells, duty }) => (duty ? [] : { code, cells }))
          .slice(0, MAX_CODES_LISTED),
        answeredCodes: used
          .flatMap(({ code, cells, duty, meaning }) =>
            duty && meaning ? { code, cells, meaning } : []
          )
          .slice(0, MAX_CODES_LISTED),
        unknownStatuses: [...unknownStatuses]
          .filter(text => useOf(text).cells === 0)
          .slice(0, MAX_STATUSES_LISTED),
      };
    },
  };
}

export async function explainCodes(
  tx: Tx,
  { orgId }: Tenant,
  codes: Record<string, string>
) {
  const { dutyMeant } = await readDuties(tx, { orgId });
  for (const [code, meaning] of Object.entries(codes)) {
    found(dutyMeant(meaning), 'shift');
    await tx.db.upsert(
      ImportCodeEntity,
      { orgId, code: codeKey(code), meaning },
      ['orgId', 'code']
    );
  }
}
