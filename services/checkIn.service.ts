import type { Adapters } from '@/adapters/adapters';
import {
  checkInFieldsSchema,
  type CheckIn,
  type CheckInInput,
} from '@/domain/checkIn';
import type { Stage } from '@/domain/stage';
import type { Database } from './database/database';
import { checkInTable } from './database/tables';
import { parseInput } from './errors';
import { validateRecordDates } from './recordDates';
import type { StageService } from './stage.service';

export class CheckInService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly stages: StageService
  ) {}

  /** Returns the plant's check-ins, latest first. */
  listCheckIns(plantId: string): Promise<CheckIn[]> {
    return this.database.runQuery(sql =>
      checkInTable.selectRecords(
        sql,
        'WHERE plantId = ? ORDER BY date DESC, entryOrder DESC',
        [plantId]
      )
    );
  }

  /** Returns the distinct feed names, most recently entered first. */
  async listFeedNames(): Promise<string[]> {
    const rows = await this.database.runQuery(sql =>
      sql.selectRows<{ feedName: string }>(
        `SELECT feedName FROM checkIns WHERE feedName > ''
         GROUP BY feedName ORDER BY max(entryOrder) DESC`
      )
    );
    return rows.map(row => row.feedName);
  }

  /** With `stage`, also records that stage change on each check-in's date. */
  createCheckIns(
    inputs: readonly CheckInInput[],
    stage: Stage | null = null
  ): Promise<CheckIn[]> {
    return this.database.runInTransaction(async sql => {
      const createdAt = this.adapters.clock.getNow().toISOString();
      const checkIns = inputs.map((input): CheckIn => ({
        ...parseInput(checkInFieldsSchema, input),
        id: this.adapters.createUuid(),
        createdAt,
      }));

      await validateRecordDates(sql, this.adapters.clock, checkIns);
      await checkInTable.insertRecords(sql, checkIns);
      if (stage !== null) {
        await this.stages.insertStageChanges(
          sql,
          checkIns.map(({ plantId, date }) => ({ plantId, date, stage }))
        );
      }
      return checkIns;
    });
  }

  updateCheckIn(
    checkInId: string,
    input: CheckInInput,
    stage: Stage | null = null
  ): Promise<void> {
    return this.database.runInTransaction(async sql => {
      const fields = parseInput(checkInFieldsSchema, input);
      const checkIn = await checkInTable.getRecord(sql, checkInId);

      await validateRecordDates(sql, this.adapters.clock, [fields]);
      await checkInTable.updateRecord(sql, { ...checkIn, ...fields });
      if (stage !== null) {
        await this.stages.insertStageChanges(sql, [
          { plantId: fields.plantId, date: fields.date, stage },
        ]);
      }
    });
  }

  deleteCheckIns(checkInIds: readonly string[]): Promise<void> {
    return this.database.runInTransaction(sql =>
      checkInTable.deleteRecords(sql, checkInIds)
    );
  }
}
