import type { Clock } from '@/adapters/device';
import type { SqlConnection } from '@/adapters/sqlConnection';
import { findRecordDateError } from '@/domain/fields';
import { toIsoDate, type IsoDate } from '@/utils/isoDate';
import { plantTable } from './database/tables';
import { InvalidInputError } from './errors';

/** Throws unless each record is dated from its plant's `startDate` to tomorrow. */
export async function validateRecordDates(
  sql: SqlConnection,
  clock: Clock,
  records: readonly { plantId: string; date: IsoDate }[]
): Promise<void> {
  const today = toIsoDate(clock.getNow());
  const getPlant = await plantTable.createRecordLookup(
    sql,
    records.map(record => record.plantId)
  );

  for (const { plantId, date } of records) {
    const message = findRecordDateError(date, {
      startDate: getPlant(plantId).startDate,
      today,
    });
    if (message !== null)
      throw new InvalidInputError([{ field: 'date', message }]);
  }
}
