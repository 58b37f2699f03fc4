import { z } from 'zod';
import type { Adapters } from '@/adapters/adapters';
import type { SqlConnection } from '@/adapters/sqlConnection';
import {
  createPlantInputSchema,
  plantFieldsSchema,
  type Plant,
  type PlantInput,
  type PlantSummary,
} from '@/domain/plant';
import { getInitialStageDate, isTiedToStartDate } from '@/domain/stage';
import { formatDate, toIsoDate, type IsoDate } from '@/utils/isoDate';
import type { Database } from './database/database';
import { IN_ID_LIST } from './database/table';
import { photoTable, plantTable, stageChangeTable } from './database/tables';
import { InvalidInputError, parseInput, RecordNotFoundError } from './errors';
import type { PhotoStorageService } from './photoStorage.service';
import { selectPlantSummaries } from './plantSummary.query';
import { selectStageHistory, type StageService } from './stage.service';

const locationInputSchema = z.object({
  location: plantFieldsSchema.shape.location,
});

/** Moves a tied first stage change, and rejects a record before `startDate`. */
async function applyStartDate(
  sql: SqlConnection,
  plant: Plant,
  startDate: IsoDate
): Promise<void> {
  const [firstChange] = await selectStageHistory(sql, plant.id);
  if (firstChange && isTiedToStartDate(firstChange, plant.startDate)) {
    await stageChangeTable.updateRecord(sql, {
      ...firstChange,
      date: startDate,
    });
  }

  const [earliestRecord] = await sql.selectRows<{
    label: string;
    date: IsoDate;
  }>(
    `SELECT 'check-in' AS label, date FROM checkIns WHERE plantId = ?1
     UNION ALL SELECT 'harvest', date FROM harvests WHERE plantId = ?1
     UNION ALL SELECT 'stage change', date FROM stageChanges WHERE plantId = ?1
     ORDER BY date LIMIT 1`,
    [plant.id]
  );
  if (earliestRecord && earliestRecord.date < startDate) {
    throw new InvalidInputError([
      {
        field: 'startDate',
        message: `The start date can’t be after the ${earliestRecord.label} on ${formatDate(earliestRecord.date)}`,
      },
    ]);
  }
}

export class PlantService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly stages: StageService,
    private readonly photoStorage: PhotoStorageService
  ) {}

  /** Returns active and archived plants in entry order. */
  listPlants(): Promise<PlantSummary[]> {
    return this.database.runQuery(async sql =>
      selectPlantSummaries(
        sql,
        await this.photoStorage.selectActiveDirectoryUri(sql)
      )
    );
  }

  getPlant(plantId: string): Promise<PlantSummary> {
    return this.database.runQuery(async sql => {
      const directoryUri =
        await this.photoStorage.selectActiveDirectoryUri(sql);
      const [plant] = await selectPlantSummaries(sql, directoryUri, plantId);
      if (!plant) throw new RecordNotFoundError('plants', plantId);
      return plant;
    });
  }

  createPlants(inputs: readonly PlantInput[]): Promise<Plant[]> {
    return this.database.runInTransaction(async sql => {
      const now = this.adapters.clock.getNow();
      const today = toIsoDate(now);
      const inputSchema = createPlantInputSchema(today);
      const plants = inputs.map((input): Plant => ({
        ...parseInput(inputSchema, input),
        id: this.adapters.createUuid(),
        archived: false,
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
      }));

      await plantTable.insertRecords(sql, plants);
      await this.stages.insertStageChanges(
        sql,
        plants.map(({ id, stage, startDate }) => ({
          plantId: id,
          stage,
          date: getInitialStageDate(stage, { startDate, today }),
        }))
      );
      return plants;
    });
  }

  updatePlant(plantId: string, input: PlantInput): Promise<void> {
    return this.database.runInTransaction(async sql => {
      const now = this.adapters.clock.getNow();
      const fields = parseInput(createPlantInputSchema(toIsoDate(now)), input);
      const plant = await plantTable.getRecord(sql, plantId);

      if (fields.startDate !== plant.startDate)
        await applyStartDate(sql, plant, fields.startDate);
      await plantTable.updateRecord(sql, {
        ...plant,
        ...fields,
        updatedAt: now.toISOString(),
      });
      if (fields.stage !== plant.stage) {
        await this.stages.insertStageChanges(sql, [
          { plantId, stage: fields.stage },
        ]);
      }
    });
  }

  changeLocation(plantIds: readonly string[], location: string): Promise<void> {
    return this.database.runInTransaction(sql =>
      sql.runStatement(
        `UPDATE plants SET location = ?, updatedAt = ? WHERE id ${IN_ID_LIST}`,
        [
          parseInput(locationInputSchema, { location }).location,
          this.adapters.clock.getNow().toISOString(),
          JSON.stringify(plantIds),
        ]
      )
    );
  }

  /** Returns the ids of the plants that changed, which an undo passes back. */
  setArchived(
    plantIds: readonly string[],
    archived: boolean
  ): Promise<string[]> {
    return this.database.runInTransaction(async sql => {
      const changedPlants = await plantTable.selectRecords(
        sql,
        `WHERE archived <> ? AND id ${IN_ID_LIST}`,
        [Number(archived), JSON.stringify(plantIds)]
      );
      const changedIds = changedPlants.map(plant => plant.id);
      await sql.runStatement(
        `UPDATE plants SET archived = ?, updatedAt = ? WHERE id ${IN_ID_LIST}`,
        [
          Number(archived),
          this.adapters.clock.getNow().toISOString(),
          JSON.stringify(changedIds),
        ]
      );
      return changedIds;
    });
  }

  /** Deletes the plant with all its records, then its photo files. */
  deletePlant(plantId: string): Promise<void> {
    return this.photoStorage.deleteRowsThenFiles(async sql => {
      const photos = await photoTable.selectRecords(sql, 'WHERE plantId = ?', [
        plantId,
      ]);
      await plantTable.deleteRecords(sql, [plantId]);
      return photos;
    });
  }
}
