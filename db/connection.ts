export type SqlValue = string | number | null;

/** One open SQLite database. */
export type Connection = {
  /** Runs statements that take no values. */
  execute(sql: string): Promise<void>;
  query<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};
