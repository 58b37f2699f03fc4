/** Stops the database file from growing. SQLite then reports a full disk. */
export function limitDatabaseSize(connection) {
  // SQLite raises a limit below the current size to the current size.
  return connection.executeScript('PRAGMA max_page_count = 1');
}

/**
 * Attaches the database's own file, so that each write transaction conflicts
 * with a second lock on it. SQLite then reports a locked database.
 */
export async function lockDatabase(connection) {
  const [{ file }] = await connection.selectRows('PRAGMA database_list');
  await connection.executeScript('PRAGMA busy_timeout = 0');
  await connection.runStatement('ATTACH ? AS duplicate', [file]);
}

export function unlockDatabase(connection) {
  return connection.executeScript('DETACH duplicate');
}
