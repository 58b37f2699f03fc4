import type { SqlConnection, SqlValue } from '@/adapters/sqlConnection';
import { RecordNotFoundError } from '../errors';

export type SqlRow = Record<string, SqlValue>;

// Keeps rows × columns under SQLite's limit of 32,766 parameters.
const INSERT_BATCH_SIZE = 500;

/** Matches the ids in one JSON array parameter, whatever their count. */
export const IN_ID_LIST = 'IN (SELECT value FROM json_each(?))';

interface TableDefinition {
  name: string;
  /** The record's field names, which are also the column names. */
  columns: string[];
  booleanColumns?: string[];
  jsonColumns?: string[];
}

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value);
  return value as SqlValue;
}

/** Reads and writes whole records of one table. */
export class Table<Item extends { id: string }> {
  private readonly name: string;
  private readonly columnList: string;

  constructor(private readonly definition: TableDefinition) {
    this.name = definition.name;
    this.columnList = definition.columns
      .map(column => `"${column}"`)
      .join(', ');
  }

  /** Converts this table's columns of `row` and drops any others. */
  decodeRow(row: SqlRow): Item {
    const { columns, booleanColumns = [], jsonColumns = [] } = this.definition;
    const record: Record<string, unknown> = {};
    for (const column of columns) record[column] = row[column];
    for (const column of booleanColumns) record[column] = row[column] === 1;
    for (const column of jsonColumns)
      record[column] = JSON.parse(String(row[column]));
    return record as Item;
  }

  /** `clauses` is constant SQL. Values go in `parameters`. */
  async selectRecords(
    sql: SqlConnection,
    clauses = 'ORDER BY entryOrder',
    parameters: SqlValue[] = []
  ): Promise<Item[]> {
    const rows = await sql.selectRows<SqlRow>(
      `SELECT ${this.columnList} FROM ${this.name} ${clauses}`,
      parameters
    );
    return rows.map(row => this.decodeRow(row));
  }

  /** Loads `ids` in one statement. The lookup throws for a missing record. */
  async createRecordLookup(
    sql: SqlConnection,
    ids: readonly string[]
  ): Promise<(id: string) => Item> {
    const records = await this.selectRecords(sql, `WHERE id ${IN_ID_LIST}`, [
      JSON.stringify(ids),
    ]);
    const recordsById = new Map(records.map(record => [record.id, record]));
    return id => {
      const record = recordsById.get(id);
      if (!record) throw new RecordNotFoundError(this.name, id);
      return record;
    };
  }

  async getRecord(sql: SqlConnection, id: string): Promise<Item> {
    const getById = await this.createRecordLookup(sql, [id]);
    return getById(id);
  }

  async insertRecords(
    sql: SqlConnection,
    records: readonly Item[]
  ): Promise<void> {
    for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
      const batch = records.slice(start, start + INSERT_BATCH_SIZE);
      const valueList = Array(batch.length)
        .fill(this.getPlaceholders())
        .join(', ');
      await sql.runStatement(
        `INSERT INTO ${this.name} (${this.columnList}) VALUES ${valueList}`,
        batch.flatMap(record => this.encodeRecord(record))
      );
    }
  }

  updateRecord(sql: SqlConnection, record: Item): Promise<void> {
    return sql.runStatement(
      `UPDATE ${this.name} SET (${this.columnList}) = ${this.getPlaceholders()} WHERE id = ?`,
      [...this.encodeRecord(record), record.id]
    );
  }

  deleteRecords(sql: SqlConnection, ids: readonly string[]): Promise<void> {
    return sql.runStatement(`DELETE FROM ${this.name} WHERE id ${IN_ID_LIST}`, [
      JSON.stringify(ids),
    ]);
  }

  private getPlaceholders(): string {
    return `(${this.definition.columns.map(() => '?').join(', ')})`;
  }

  private encodeRecord(record: Item): SqlValue[] {
    return this.definition.columns.map(column =>
      encodeValue(record[column as keyof Item])
    );
  }
}
