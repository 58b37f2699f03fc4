import type { ReportSource } from '@/domain/seasonReport';
import type { Database } from './database/database';
import { harvestTable, stageChangeTable } from './database/tables';
import type { PhotoStorageService } from './photoStorage.service';
import { selectPlantSummaries } from './plantSummary.query';

export class ReportService {
  constructor(
    private readonly database: Database,
    private readonly photoStorage: PhotoStorageService
  ) {}

  getReportSource(): Promise<ReportSource> {
    return this.database.runQuery(async sql => ({
      plants: await selectPlantSummaries(
        sql,
        await this.photoStorage.selectActiveDirectoryUri(sql)
      ),
      harvests: await harvestTable.selectRecords(sql, 'ORDER BY date'),
      firstStageChanges: await stageChangeTable.selectRecords(
        sql,
        'WHERE "from" IS NULL'
      ),
    }));
  }
}
