-- Up Migration

-- A report only adds 1 to a row, so nothing identifies a single report, its time or its sender.
CREATE TABLE signal_counts (
  district_key text COLLATE "C" NOT NULL CHECK (district_key <> ''),
  iso_week text COLLATE "C" NOT NULL CHECK (iso_week LIKE '____-W__'),
  diagnosis text COLLATE "C" NOT NULL CHECK (diagnosis <> ''),
  severity text COLLATE "C" NOT NULL CHECK (severity IN ('mild', 'moderate', 'severe')),
  report_count integer NOT NULL CHECK (report_count > 0),
  PRIMARY KEY (iso_week, district_key, diagnosis, severity)
);
