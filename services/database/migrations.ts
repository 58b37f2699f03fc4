/**
 * The script at index N migrates `user_version` N to N + 1. A released script
 * never changes, so it spells out its enums and limits.
 *
 * `entryOrder` records the order of entry. Unlike an implicit rowid, it
 * survives VACUUM.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE plants (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    nickname TEXT NOT NULL CHECK (length(nickname) BETWEEN 1 AND 40),
    cultivarId TEXT,
    cultivarText TEXT,
    medium TEXT NOT NULL
      CHECK (medium IN ('soil', 'coco', 'hydro', 'peat', 'other')),
    mediumOther TEXT,
    location TEXT NOT NULL CHECK (length(location) <= 60),
    stage TEXT NOT NULL CHECK (stage IN (
      'seed', 'germinating', 'seedling', 'vegetative', 'flowering',
      'fruiting', 'ripening', 'harvested', 'dormant'
    )),
    startDate TEXT NOT NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 2000),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK ((cultivarId IS NULL) <> (cultivarText IS NULL))
  ) STRICT;

  CREATE TABLE stageChanges (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
    "from" TEXT,
    "to" TEXT NOT NULL CHECK ("to" IN (
      'seed', 'germinating', 'seedling', 'vegetative', 'flowering',
      'fruiting', 'ripening', 'harvested', 'dormant'
    )),
    date TEXT NOT NULL
  ) STRICT;
  CREATE INDEX stageChangesByPlant ON stageChanges (plantId, date);

  CREATE TABLE checkIns (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    watered INTEGER NOT NULL CHECK (watered IN (0, 1)),
    waterMl REAL CHECK (waterMl >= 0),
    fed INTEGER NOT NULL CHECK (fed IN (0, 1)),
    feedName TEXT,
    feedStrength TEXT,
    flowersOpen INTEGER CHECK (flowersOpen >= 0),
    fruitSetCount INTEGER CHECK (fruitSetCount >= 0),
    ripeningCount INTEGER CHECK (ripeningCount >= 0),
    pestTags TEXT NOT NULL CHECK (json_valid(pestTags)),
    pestNotes TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX checkInsByPlant ON checkIns (plantId, date);
  CREATE INDEX checkInsByFeedName ON checkIns (feedName);

  CREATE TABLE photos (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    takenAt TEXT,
    importedAt TEXT NOT NULL,
    caption TEXT NOT NULL CHECK (length(caption) <= 200)
  ) STRICT;
  CREATE INDEX photosByPlant ON photos (plantId);

  CREATE TABLE harvests (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    plantId TEXT NOT NULL REFERENCES plants (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    count INTEGER NOT NULL CHECK (count >= 0),
    weightG REAL NOT NULL CHECK (weightG BETWEEN 0 AND 100000),
    tastingNotes TEXT NOT NULL,
    heatRating INTEGER CHECK (heatRating BETWEEN 0 AND 10)
  ) STRICT;
  CREATE INDEX harvestsByPlant ON harvests (plantId, date);

  CREATE TABLE photoStorage (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    generation TEXT NOT NULL
  ) STRICT;
  INSERT INTO photoStorage (id, generation) VALUES (1, 'initial');
  `,
];
