// Columns have the names of their domain fields. `...At` is epoch milliseconds; `...On` is a
// calendar date. Columns that end in `Key` are derived in TypeScript on every write.
export const INITIAL_SCHEMA_SQL = `
CREATE TABLE animals (
  id TEXT PRIMARY KEY,
  tag TEXT NOT NULL CHECK (tag <> ''),
  eid TEXT UNIQUE CHECK (length(eid) = 15),
  name TEXT,
  breed TEXT,
  sex TEXT NOT NULL CHECK (sex IN ('F', 'M', 'steer')),
  birthDate TEXT,
  approxAgeMonths INTEGER CHECK (approxAgeMonths >= 0),
  ageEnteredOn TEXT,
  penGroup TEXT NOT NULL CHECK (penGroup <> ''),
  weightKg REAL CHECK (weightKg BETWEEN 20 AND 1500),
  weightAt INTEGER,
  bcs REAL CHECK (bcs BETWEEN 1 AND 5),
  bcsAt INTEGER,
  photoFileName TEXT,
  isQuarantined INTEGER NOT NULL CHECK (isQuarantined IN (0, 1)),
  disposition TEXT NOT NULL CHECK (disposition IN ('inHerd', 'culled', 'died')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  tagIdentityKey TEXT NOT NULL UNIQUE,
  tagSortKey TEXT NOT NULL,
  tagSearchKey TEXT NOT NULL,
  unpaddedTagKey TEXT NOT NULL,
  textSearchKey TEXT NOT NULL,
  CHECK (birthDate IS NULL OR approxAgeMonths IS NULL),
  CHECK ((approxAgeMonths IS NULL) = (ageEnteredOn IS NULL)),
  CHECK ((weightKg IS NULL) = (weightAt IS NULL)),
  CHECK ((bcs IS NULL) = (bcsAt IS NULL))
) STRICT;
CREATE INDEX animalsByTag ON animals (tagSortKey);
CREATE INDEX animalsByPen ON animals (penGroup, updatedAt);
CREATE INDEX animalsByUpdate ON animals (updatedAt);
CREATE INDEX quarantinedAnimals ON animals (tagSortKey) WHERE isQuarantined = 1;

CREATE TABLE cases (
  id TEXT PRIMARY KEY,
  animalId TEXT NOT NULL REFERENCES animals ON DELETE CASCADE,
  presentedOn TEXT NOT NULL,
  bodySystem TEXT NOT NULL,
  signs TEXT NOT NULL,
  severity TEXT NOT NULL CHECK (severity IN ('mild', 'moderate', 'severe')),
  finalDiagnosis TEXT,
  outcome TEXT CHECK (outcome IN ('recovered', 'chronic', 'culled', 'died')),
  closedAt INTEGER,
  createdAt INTEGER NOT NULL,
  CHECK (closedAt IS NULL OR (finalDiagnosis IS NOT NULL AND outcome IS NOT NULL))
) STRICT;
CREATE INDEX casesByAnimal ON cases (animalId);
CREATE INDEX casesByPresentation ON cases (presentedOn);
CREATE INDEX casesByClosing ON cases (closedAt, animalId);

CREATE TABLE examinations (
  id TEXT PRIMARY KEY,
  caseId TEXT NOT NULL REFERENCES cases ON DELETE CASCADE,
  at INTEGER NOT NULL,
  tempC REAL,
  hrBpm INTEGER,
  rrBpm INTEGER,
  rumenPer2Min INTEGER,
  hydration TEXT CHECK (hydration IN ('normal', 'mild', 'moderate', 'severe')),
  weightKg REAL CHECK (weightKg BETWEEN 20 AND 1500),
  bcs REAL CHECK (bcs BETWEEN 1 AND 5),
  notes TEXT
) STRICT;
CREATE INDEX examinationsByCase ON examinations (caseId);

CREATE TABLE courses (
  id TEXT PRIMARY KEY,
  animalId TEXT NOT NULL REFERENCES animals ON DELETE CASCADE,
  doseCount INTEGER NOT NULL CHECK (doseCount >= 2),
  intervalHours INTEGER NOT NULL CHECK (intervalHours > 0)
) STRICT;
CREATE INDEX coursesByAnimal ON courses (animalId);

CREATE TABLE treatments (
  id TEXT PRIMARY KEY,
  animalId TEXT NOT NULL REFERENCES animals ON DELETE CASCADE,
  caseId TEXT REFERENCES cases ON DELETE CASCADE,
  courseId TEXT REFERENCES courses,
  doseNumber INTEGER,
  drugId TEXT,
  drugName TEXT NOT NULL CHECK (drugName <> ''),
  doseUnit TEXT NOT NULL,
  dose REAL NOT NULL CHECK (dose > 0),
  concentration REAL CHECK (concentration > 0),
  weightKg REAL CHECK (weightKg BETWEEN 20 AND 1500),
  volumeMl REAL CHECK (volumeMl >= 0.1),
  quarters TEXT NOT NULL,
  route TEXT NOT NULL,
  site TEXT,
  givenAt INTEGER NOT NULL,
  milkHours INTEGER CHECK (milkHours >= 0),
  minDryDays INTEGER CHECK (minDryDays >= 0),
  calvedAt INTEGER CHECK (calvedAt > givenAt),
  meatDays INTEGER NOT NULL CHECK (meatDays >= 0),
  isExtralabel INTEGER NOT NULL CHECK (isExtralabel IN (0, 1)),
  classAnswers TEXT NOT NULL,
  lotNumber TEXT,
  givenBy TEXT,
  drugKey TEXT NOT NULL,
  -- No period of the row ends later; NULL while its milk period has no end. It only narrows queries.
  periodBoundAt INTEGER GENERATED ALWAYS AS (max(
    givenAt + meatDays * 86400000,
    iif(minDryDays IS NULL, givenAt, calvedAt + minDryDays * 86400000) + milkHours * 3600000
  )) VIRTUAL,
  CHECK ((courseId IS NULL) = (doseNumber IS NULL))
) STRICT;
CREATE INDEX treatmentsByAnimal ON treatments (animalId);
CREATE INDEX treatmentsByCase ON treatments (caseId) WHERE caseId IS NOT NULL;
CREATE INDEX treatmentsByCourse ON treatments (courseId) WHERE courseId IS NOT NULL;
CREATE INDEX treatmentsByDrug ON treatments (drugKey, givenAt);
CREATE INDEX treatmentsByPeriodBound ON treatments (periodBoundAt);

CREATE TRIGGER deleteEmptyCourse AFTER DELETE ON treatments WHEN OLD.courseId IS NOT NULL BEGIN
  DELETE FROM courses WHERE id = OLD.courseId
    AND NOT EXISTS (SELECT 1 FROM treatments WHERE courseId = OLD.courseId);
END;

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  source TEXT NOT NULL CHECK (source IN ('recheck', 'manual', 'dose')),
  animalId TEXT REFERENCES animals ON DELETE CASCADE,
  caseId TEXT REFERENCES cases ON DELETE CASCADE,
  courseId TEXT REFERENCES courses ON DELETE CASCADE,
  doseNumber INTEGER,
  title TEXT,
  dueOn TEXT,
  dueAt INTEGER,
  completedAt INTEGER,
  isSkipped INTEGER NOT NULL CHECK (isSkipped IN (0, 1)),
  CHECK ((dueOn IS NULL) <> (dueAt IS NULL)),
  CHECK ((source = 'recheck') = (caseId IS NOT NULL)),
  CHECK ((source = 'manual') = (title IS NOT NULL)),
  CHECK ((source = 'dose') = (courseId IS NOT NULL AND doseNumber IS NOT NULL))
) STRICT;
CREATE INDEX tasksByAnimal ON tasks (animalId);
CREATE INDEX tasksByCase ON tasks (caseId, completedAt);
CREATE INDEX tasksByCourse ON tasks (courseId, completedAt);
CREATE INDEX tasksByCompletion ON tasks (completedAt);

-- caseId is no foreign key: a sent report outlives its case, so a restored case is not sent again.
CREATE TABLE signalReports (
  caseId TEXT PRIMARY KEY,
  district TEXT NOT NULL,
  diagnosis TEXT NOT NULL,
  isoWeek TEXT NOT NULL,
  severity TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'restored')),
  queuedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX signalReportsByStatus ON signalReports (status, queuedAt);

CREATE TRIGGER deleteQueuedReport AFTER DELETE ON cases BEGIN
  DELETE FROM signalReports WHERE caseId = OLD.id AND status = 'queued';
END;

CREATE TABLE drillAttempts (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('ranked', 'practice', 'offline')),
  score INTEGER NOT NULL,
  durationMs INTEGER NOT NULL,
  nickname TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('playing', 'unsent', 'finished')),
  startedAt INTEGER NOT NULL,
  answers TEXT NOT NULL,
  questions TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX rankedAttemptsByDate ON drillAttempts (date) WHERE mode = 'ranked';

CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

CREATE TABLE boardCache (
  districtKey TEXT PRIMARY KEY,
  json TEXT NOT NULL,
  fetchedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE downloadedContent (
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (collection, id)
) STRICT;
`;
