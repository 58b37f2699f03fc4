export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  runStatement(statement: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
}
