import type { Adapters } from '@/adapters/adapters';
import type { SqlConnection } from '@/adapters/sqlConnection';
import {
  harvestFieldsSchema,
  type Harvest,
  type HarvestInput,
} from '@/domain/harvest';
import type { Database } from './database/database';
import { harvestTable } from './database/tables';
import { parseInput } from './errors';
import { validateRecordDates } from './recordDates';
import type { StageService } from './stage.service';

export interface HarvestOptions {
  /** Also records a change to the harvested stage on the harvest's date. */
  shouldSetHarvestedStage?: boolean;
}

export class HarvestService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly stages: StageService
  ) {}

  /** Returns the plant's harvests, latest first. */
  listHarvests(plantId: string): Promise<Harvest[]> {
    return this.database.runQuery(sql =>
      harvestTable.selectRecords(
        sql,
        'WHERE plantId = ? ORDER BY date DESC, entryOrder DESC',
        [plantId]
      )
    );
  }

  /** Includes the harvests of archived plants. */
  listCultivarHarvests(cultivarId: string): Promise<Harvest[]> {
    return this.database.runQuery(sql =>
      harvestTable.selectRecords(
        sql,
        'WHERE plantId IN (SELECT id FROM plants WHERE cultivarId = ?)',
        [cultivarId]
      )
    );
  }

  createHarvest(
    input: HarvestInput,
    options: HarvestOptions = {}
  ): Promise<Harvest> {
    return this.database.runInTransaction(async sql => {
      const harvest: Harvest = {
        ...parseInput(harvestFieldsSchema, input),
        id: this.adapters.createUuid(),
      };

      await validateRecordDates(sql, this.adapters.clock, [harvest]);
      await harvestTable.insertRecords(sql, [harvest]);
      if (options.shouldSetHarvestedStage)
        await this.setHarvestedStage(sql, harvest);
      return harvest;
    });
  }

  updateHarvest(
    harvestId: string,
    input: HarvestInput,
    options: HarvestOptions = {}
  ): Promise<void> {
    return this.database.runInTransaction(async sql => {
      const fields = parseInput(harvestFieldsSchema, input);
      const harvest = await harvestTable.getRecord(sql, harvestId);

      await validateRecordDates(sql, this.adapters.clock, [fields]);
      await harvestTable.updateRecord(sql, { ...harvest, ...fields });
      if (options.shouldSetHarvestedStage)
        await this.setHarvestedStage(sql, fields);
    });
  }

  deleteHarvest(harvestId: string): Promise<void> {
    return this.database.runInTransaction(sql =>
      harvestTable.deleteRecords(sql, [harvestId])
    );
  }

  private async setHarvestedStage(
    sql: SqlConnection,
    { plantId, date }: HarvestInput
  ): Promise<void> {
    await this.stages.insertStageChanges(sql, [
      { plantId, date, stage: 'harvested' },
    ]);
  }
}
