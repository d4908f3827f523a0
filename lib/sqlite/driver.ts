/** The part of expo-sqlite's database that the repository uses. */
export interface SqlDriver {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<SqlStatement>;
}

export interface SqlStatement {
  executeAsync(params: string[]): Promise<{ getAllAsync(): Promise<unknown[]> }>;
  finalizeAsync(): Promise<void>;
}
