import type { SqlConnection } from '@/adapters/sqlConnection';
import type { LastCare } from '@/domain/checkIn';
import type { PlantSummary } from '@/domain/plant';
import type { SqlRow } from './database/table';
import { plantTable } from './database/tables';

type SummaryRow = SqlRow & {
  lastCareDate: string | null;
  watered: number | null;
  waterMl: number | null;
  fed: number | null;
  feedName: string | null;
  feedStrength: string | null;
  latestPhotoFileName: string | null;
};

const SELECT_SUMMARIES = `
  SELECT plants.*, checkIns.date AS lastCareDate,
    watered, waterMl, fed, feedName, feedStrength,
    (
      SELECT fileName FROM photos WHERE plantId = plants.id
      ORDER BY coalesce(takenAt, date(importedAt, 'localtime')) DESC,
        entryOrder DESC
      LIMIT 1
    ) AS latestPhotoFileName
  FROM plants
  LEFT JOIN checkIns ON checkIns.entryOrder = (
    SELECT entryOrder FROM checkIns WHERE plantId = plants.id
    ORDER BY date DESC, entryOrder DESC LIMIT 1
  )`;

function decodeLastCare(row: SummaryRow): LastCare | null {
  if (row.lastCareDate === null) return null;
  return {
    date: row.lastCareDate,
    watered: row.watered === 1,
    waterMl: row.waterMl,
    fed: row.fed === 1,
    feedName: row.feedName,
    feedStrength: row.feedStrength,
  };
}

/** Selects the plant with `plantId`, or without it all plants in entry order. */
export async function selectPlantSummaries(
  sql: SqlConnection,
  photoDirectoryUri: string,
  plantId?: string
): Promise<PlantSummary[]> {
  const rows =
    plantId === undefined
      ? await sql.selectRows<SummaryRow>(
          `${SELECT_SUMMARIES} ORDER BY plants.entryOrder`
        )
      : await sql.selectRows<SummaryRow>(
          `${SELECT_SUMMARIES} WHERE plants.id = ?`,
          [plantId]
        );

  return rows.map(row => ({
    ...plantTable.decodeRow(row),
    lastCare: decodeLastCare(row),
    latestPhotoUri:
      row.latestPhotoFileName === null
        ? null
        : photoDirectoryUri + row.latestPhotoFileName,
  }));
}
