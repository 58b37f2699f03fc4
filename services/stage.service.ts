import { z } from 'zod';
import type { Adapters } from '@/adapters/adapters';
import type { SqlConnection } from '@/adapters/sqlConnection';
import { createRecordDateSchema } from '@/domain/fields';
import {
  findStageOnDate,
  isTiedToStartDate,
  type Stage,
  type StageChange,
  type StageHistoryEntry,
} from '@/domain/stage';
import { groupBy } from '@/utils/collections';
import { getLaterDate, toIsoDate, type IsoDate } from '@/utils/isoDate';
import type { Database } from './database/database';
import { IN_ID_LIST, type SqlRow } from './database/table';
import { plantTable, stageChangeTable } from './database/tables';
import { InvalidInputError, parseInput } from './errors';

export interface StageRequest {
  plantId: string;
  stage: Stage;
  /** Defaults to today or the latest change's date, whichever is later. */
  date?: IsoDate;
}

/** Returns each plant's changes by date, then by order of entry. */
async function selectStageHistories(
  sql: SqlConnection,
  plantIds: readonly string[]
): Promise<Map<string, StageHistoryEntry[]>> {
  const rows = await sql.selectRows<SqlRow>(
    `SELECT *, entryOrder = min(entryOrder) OVER (PARTITION BY plantId) AS isInitial
     FROM stageChanges WHERE plantId ${IN_ID_LIST} ORDER BY date, entryOrder`,
    [JSON.stringify(plantIds)]
  );
  const entries = rows.map(row => ({
    ...stageChangeTable.decodeRow(row),
    isInitial: row.isInitial === 1,
  }));
  return groupBy(entries, entry => entry.plantId);
}

export async function selectStageHistory(
  sql: SqlConnection,
  plantId: string
): Promise<StageHistoryEntry[]> {
  const historiesByPlant = await selectStageHistories(sql, [plantId]);
  return historiesByPlant.get(plantId) ?? [];
}

function createDateError(message: string): InvalidInputError {
  return new InvalidInputError([{ field: 'date', message }]);
}

export class StageService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters
  ) {}

  /** Returns the plant's changes, oldest first. */
  getStageHistory(plantId: string): Promise<StageHistoryEntry[]> {
    return this.database.runQuery(sql => selectStageHistory(sql, plantId));
  }

  /** Returns the changes that it wrote, which an undo deletes. */
  changeStage(
    plantIds: readonly string[],
    stage: Stage
  ): Promise<StageChange[]> {
    const requests = plantIds.map(plantId => ({ plantId, stage }));
    return this.database.runInTransaction(sql =>
      this.insertStageChanges(sql, requests)
    );
  }

  updateStageChangeDate(changeId: string, date: IsoDate): Promise<void> {
    return this.database.runInTransaction(async sql => {
      const change = await stageChangeTable.getRecord(sql, changeId);
      const { startDate } = await plantTable.getRecord(sql, change.plantId);
      const today = toIsoDate(this.adapters.clock.getNow());
      parseInput(
        z.object({ date: createRecordDateSchema({ startDate, today }) }),
        { date }
      );
      if (isTiedToStartDate(change, startDate)) {
        throw createDateError(
          'Edit the plant’s start date to move its first stage'
        );
      }

      const [previousFirstChange] = await selectStageHistory(
        sql,
        change.plantId
      );
      await stageChangeTable.updateRecord(sql, { ...change, date });
      const [firstChange] = await selectStageHistory(sql, change.plantId);
      if (previousFirstChange?.isInitial && !firstChange?.isInitial) {
        throw createDateError('The first stage has to stay first');
      }
      await this.updateDerivedStages(sql, [change.plantId]);
    });
  }

  deleteStageChanges(changeIds: readonly string[]): Promise<void> {
    return this.database.runInTransaction(async sql => {
      const getChange = await stageChangeTable.createRecordLookup(
        sql,
        changeIds
      );
      const plantIds = changeIds.map(changeId => getChange(changeId).plantId);
      const historiesByPlant = await selectStageHistories(sql, plantIds);
      const entries = [...historiesByPlant.values()].flat();
      if (
        entries.some(entry => entry.isInitial && changeIds.includes(entry.id))
      ) {
        throw new InvalidInputError([
          { field: 'id', message: 'The first stage can’t be deleted' },
        ]);
      }
      await stageChangeTable.deleteRecords(sql, changeIds);
      await this.updateDerivedStages(sql, plantIds);
    });
  }

  /**
   * Runs inside the caller's transaction. Skips a request whose plant is
   * already in that stage on that date.
   */
  async insertStageChanges(
    sql: SqlConnection,
    requests: readonly StageRequest[]
  ): Promise<StageChange[]> {
    const plantIds = requests.map(request => request.plantId);
    const getPlant = await plantTable.createRecordLookup(sql, plantIds);
    const historiesByPlant = await selectStageHistories(sql, plantIds);
    const today = toIsoDate(this.adapters.clock.getNow());

    const newChanges = requests
      .map(({ plantId, stage, date: requestedDate }): StageChange => {
        const history = historiesByPlant.get(plantId) ?? [];
        const latestDate = history.at(-1)?.date ?? getPlant(plantId).startDate;
        const date = requestedDate ?? getLaterDate(today, latestDate);
        const from = findStageOnDate(history, date);
        return {
          id: this.adapters.createUuid(),
          plantId,
          from,
          to: stage,
          date,
        };
      })
      .filter(change => change.from !== change.to);

    await stageChangeTable.insertRecords(sql, newChanges);
    await this.updateDerivedStages(
      sql,
      newChanges.map(change => change.plantId)
    );
    return newChanges;
  }

  /** Recomputes each change's `from` and each plant's `stage` from its history. */
  private async updateDerivedStages(
    sql: SqlConnection,
    plantIds: readonly string[]
  ): Promise<void> {
    const plantIdList = JSON.stringify(plantIds);
    await sql.runStatement(
      `UPDATE stageChanges SET "from" = ordered.previousStage
       FROM (
         SELECT id, lag("to") OVER (PARTITION BY plantId ORDER BY date, entryOrder) AS previousStage
         FROM stageChanges WHERE plantId ${IN_ID_LIST}
       ) AS ordered
       WHERE stageChanges.id = ordered.id`,
      [plantIdList]
    );
    await sql.runStatement(
      `UPDATE plants SET updatedAt = ?, stage = (
         SELECT "to" FROM stageChanges WHERE plantId = plants.id
         ORDER BY date DESC, entryOrder DESC LIMIT 1
       ) WHERE id ${IN_ID_LIST}`,
      [this.adapters.clock.getNow().toISOString(), plantIdList]
    );
  }
}
