import type { SqlConnection } from '@/adapters/sqlConnection';
import type { JournalRecords, RecordCounts } from '@/domain/journal';
import type { Database } from './database/database';
import {
  checkInTable,
  harvestTable,
  photoTable,
  plantTable,
  stageChangeTable,
} from './database/tables';

interface PlantScope {
  plantFilter: string;
  childFilter: string;
  parameters: string[];
}

function getPlantScope(plantId: string | undefined): PlantScope {
  return plantId === undefined
    ? { plantFilter: '', childFilter: '', parameters: [] }
    : {
        plantFilter: 'WHERE id = ?1',
        childFilter: 'WHERE plantId = ?1',
        parameters: [plantId],
      };
}

/** Selects the records of the plant with `plantId`, or without it all records. */
export async function selectJournalRecords(
  sql: SqlConnection,
  plantId?: string
): Promise<JournalRecords> {
  const { plantFilter, childFilter, parameters } = getPlantScope(plantId);
  const childClauses = `${childFilter} ORDER BY entryOrder`;
  return {
    plants: await plantTable.selectRecords(
      sql,
      `${plantFilter} ORDER BY entryOrder`,
      parameters
    ),
    stageChanges: await stageChangeTable.selectRecords(
      sql,
      childClauses,
      parameters
    ),
    checkIns: await checkInTable.selectRecords(sql, childClauses, parameters),
    photos: await photoTable.selectRecords(sql, childClauses, parameters),
    harvests: await harvestTable.selectRecords(sql, childClauses, parameters),
  };
}

/** Runs inside the caller's transaction. Array order becomes entry order. */
export async function replaceJournalRecords(
  sql: SqlConnection,
  records: JournalRecords
): Promise<void> {
  await sql.runStatement('DELETE FROM plants');
  await plantTable.insertRecords(sql, records.plants);
  await stageChangeTable.insertRecords(sql, records.stageChanges);
  await checkInTable.insertRecords(sql, records.checkIns);
  await photoTable.insertRecords(sql, records.photos);
  await harvestTable.insertRecords(sql, records.harvests);
}

/** Counts the records of the plant with `plantId`, or without it all records. */
export async function selectRecordCounts(
  sql: SqlConnection,
  plantId?: string
): Promise<RecordCounts> {
  const { plantFilter, childFilter, parameters } = getPlantScope(plantId);
  const [counts] = await sql.selectRows<RecordCounts>(
    `SELECT
       (SELECT count(*) FROM plants ${plantFilter}) AS plants,
       (SELECT count(*) FROM checkIns ${childFilter}) AS checkIns,
       (SELECT count(*) FROM harvests ${childFilter}) AS harvests,
       (SELECT count(*) FROM photos ${childFilter}) AS photos`,
    parameters
  );
  if (!counts) throw new Error('the count query returned no row');
  return counts;
}

export class JournalService {
  constructor(private readonly database: Database) {}

  countRecords(plantId?: string): Promise<RecordCounts> {
    return this.database.runQuery(sql => selectRecordCounts(sql, plantId));
  }
}
