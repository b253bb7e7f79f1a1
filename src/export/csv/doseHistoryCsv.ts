import { sortBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { getLogDateTime, listDoses } from '../../domain/doses/doses';
import { mapWithProgress } from '../../helpers/async.helper';
import type { MissingRecord } from '../../types/damage.type';
import type { Dose, DoseLog, HistoryMonth } from '../../types/history.type';
import type { LocaleSettings } from '../../types/services.type';
import type { Supplement } from '../../types/supplement.type';
import type { ProgressListener, UserData } from '../../types/userData.type';

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** A cell that a spreadsheet would evaluate. Papa Parse's own pattern misses multi-line text. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;
const COLUMN_NAMES = [
  'Date',
  'Supplement',
  'Type',
  'Planned time',
  'Status',
  'Taken at',
  'Amount',
  'Unit',
];

function toRow(dose: Dose, doseLog: DoseLog, locale: LocaleSettings): string[] {
  const { date, time } = getLogDateTime(doseLog);
  return [
    dose.plannedDate,
    dose.supplement.name,
    dose.doseSlot ? 'scheduled' : 'extra',
    dose.doseSlot?.time ?? '',
    doseLog.status,
    doseLog.status === 'taken' ? `${date} ${time}` : '',
    doseLog.units.replace('.', locale.decimalSeparator),
    dose.revision.servingUnitLabel,
  ];
}

/** A last line that names what was lost to damage, and has no other value. */
function toMissingRow(record: MissingRecord): string[] {
  const cells =
    record.kind === 'month'
      ? [record.month, '', 'missing']
      : ['', record.name, 'missing'];
  return COLUMN_NAMES.map((_name, index) => cells[index] ?? '');
}

function listMonthRows(
  historyMonth: HistoryMonth,
  supplements: readonly Supplement[],
  locale: LocaleSettings,
): string[][] {
  return sortBy(Object.entries(historyMonth), [([date]) => date])
    .flatMap(([date, { doseLogs }]) => listDoses(supplements, date, doseLogs))
    .flatMap(dose => (dose.doseLog ? [toRow(dose, dose.doseLog, locale)] : []));
}

/** One row per log, oldest first. Spreadsheets with a decimal comma expect semicolons between cells. */
export async function serializeDoseHistory(
  { supplements, history, missingRecords }: UserData,
  locale: LocaleSettings,
  onProgress?: ProgressListener,
): Promise<string> {
  const serializeRows = (rows: string[][]): string =>
    Papa.unparse(rows, {
      delimiter: locale.decimalSeparator === ',' ? ';' : ',',
      newline: NEWLINE,
      escapeFormulae: FORMULA_START,
    });
  const monthChunks = await mapWithProgress(
    sortBy(Object.entries(history), [([month]) => month]),
    ([, historyMonth]) =>
      serializeRows(
        listMonthRows(historyMonth, Object.values(supplements), locale),
      ),
    onProgress,
  );
  const chunks = [
    serializeRows([COLUMN_NAMES]),
    ...monthChunks,
    serializeRows(missingRecords.map(toMissingRow)),
  ].filter(Boolean);
  return BYTE_ORDER_MARK + chunks.join(NEWLINE) + NEWLINE;
}
