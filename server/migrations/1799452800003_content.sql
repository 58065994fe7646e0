-- Up Migration

-- Each column is the snake_case form of a field in contract/.

CREATE TABLE drugs (
  id content_id PRIMARY KEY,
  generic_name content_text NOT NULL,
  regimen_name content_text NOT NULL,
  brand_names text_list NOT NULL,
  ingredients text_list NOT NULL CHECK (cardinality(ingredients) > 0),
  drug_class content_text NOT NULL,
  concentration positive_number,
  concentration_options positive_number_list NOT NULL,
  route text NOT NULL,
  alternate_routes text_list NOT NULL,
  site content_text,
  dose jsonb NOT NULL CHECK (is_dose(dose)),
  interval_hours integer CHECK (interval_hours > 0),
  dose_count_min integer CHECK (dose_count_min > 0),
  dose_count_max integer CHECK (dose_count_max > 0),
  max_ml_per_site positive_number,
  max_ml_per_site_small_calf positive_number,
  milk jsonb NOT NULL CHECK (is_milk_label(milk)),
  meat jsonb NOT NULL CHECK (is_meat_label(meat)),
  restrictions text_list NOT NULL CHECK (restrictions <@ ARRAY[
    'abortifacient', 'calvesOnly', 'dryCowsOnly', 'earSiteOnly', 'extralabelProhibited',
    'extralabelProhibitedInLactatingDairy', 'extralabelRestricted', 'fatalIfIntraArterial',
    'fatalIfIntravenous', 'humanInjectionHazard', 'humanSkinAbsorptionHazard', 'intravenousOnly',
    'lactatingCowsOnly', 'meatPeriodDependsOnDoseCount',
    'noWithdrawalEstablishedForPreruminatingCalves', 'notForBeefCalvesUnder2Months',
    'notForBreedingBullsOver1Year', 'notForDairyCalves', 'notForDairyHeifersOver20Months',
    'notForDairyOfBreedingAge', 'notForDairyOver20Months', 'notForDairyProduction',
    'notForDryDairyCows', 'notForRuminatingCattle', 'notForVealCalves',
    'notInFirst45DaysOfPregnancy', 'pastureCattleOnly', 'routeVariesByProduct', 'singleDoseOnly',
    'slowIntravenous', 'stopBy48HoursAfterCalving', 'tubeFedSafetySyringeOnly'
  ]),
  indications text_list NOT NULL,
  notes text_list NOT NULL,
  source jsonb NOT NULL CHECK (is_source(source)),
  additional_citations text_list NOT NULL,
  is_retired boolean NOT NULL DEFAULT false,
  version integer NOT NULL,
  CONSTRAINT drugs_routes_check CHECK (
    ARRAY[route] || alternate_routes <@ ARRAY['IV', 'IM', 'SC', 'oral', 'intramammary', 'topical']
  )
);

CREATE TABLE monographs (
  id content_id PRIMARY KEY,
  body_system text NOT NULL CHECK (body_system IN (
    'respiratory', 'digestive', 'reproductive', 'lameness', 'mastitis', 'metabolic', 'parasitic'
  )),
  title content_text NOT NULL,
  signs text_list NOT NULL CHECK (cardinality(signs) > 0),
  differentials jsonb NOT NULL CHECK (is_differential_list(differentials)),
  diagnosis text_list NOT NULL CHECK (cardinality(diagnosis) > 0),
  samples text_list NOT NULL CHECK (cardinality(samples) > 0),
  treatment_classes jsonb NOT NULL CHECK (is_treatment_class_list(treatment_classes)),
  prevention text_list NOT NULL CHECK (cardinality(prevention) > 0),
  withdrawal_notes content_text NOT NULL,
  is_retired boolean NOT NULL DEFAULT false,
  version integer NOT NULL
);

CREATE TABLE protocol_notes (
  id content_id PRIMARY KEY,
  monograph_id content_id REFERENCES monographs,
  published_at timestamptz NOT NULL DEFAULT now()
    CHECK (published_at BETWEEN '2000-01-01Z' AND '9999-01-01Z'),
  text content_text NOT NULL,
  is_retired boolean NOT NULL DEFAULT false,
  version integer NOT NULL
);

CREATE TABLE content_version (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  version integer NOT NULL
);
INSERT INTO content_version (version) VALUES (0);

-- The row lock lasts until the commit, so versions become visible in order. With a sequence, a phone
-- could read version 8 before 7 was committed and never ask for 7.
CREATE FUNCTION assign_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE content_version SET version = version + 1 RETURNING version INTO NEW.version;
  RETURN NEW;
END $$;

CREATE TRIGGER assign_version BEFORE INSERT OR UPDATE ON drugs
  FOR EACH ROW EXECUTE FUNCTION assign_content_version();
CREATE TRIGGER assign_version BEFORE INSERT OR UPDATE ON monographs
  FOR EACH ROW EXECUTE FUNCTION assign_content_version();
CREATE TRIGGER assign_version BEFORE INSERT OR UPDATE ON protocol_notes
  FOR EACH ROW EXECUTE FUNCTION assign_content_version();

-- A removed id would stay on every phone, and seeding would insert it again.
CREATE FUNCTION refuse_id_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING
    MESSAGE = format('an id in %s cannot be deleted or changed', TG_TABLE_NAME),
    HINT = 'Set is_retired = true.';
END $$;

CREATE TRIGGER keep_ids BEFORE DELETE OR TRUNCATE OR UPDATE OF id ON drugs
  EXECUTE FUNCTION refuse_id_removal();
CREATE TRIGGER keep_ids BEFORE DELETE OR TRUNCATE OR UPDATE OF id ON monographs
  EXECUTE FUNCTION refuse_id_removal();
CREATE TRIGGER keep_ids BEFORE DELETE OR TRUNCATE OR UPDATE OF id ON protocol_notes
  EXECUTE FUNCTION refuse_id_removal();

-- A foreign key cannot reach into jsonb.
CREATE FUNCTION check_monograph_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  unknown_id text;
BEGIN
  SELECT item ->> 'drugId' INTO unknown_id
  FROM jsonb_array_elements(NEW.treatment_classes) AS item
  WHERE item ->> 'drugId' IS NOT NULL AND item ->> 'drugId' NOT IN (SELECT id FROM drugs)
  UNION ALL
  SELECT item ->> 'monographId'
  FROM jsonb_array_elements(NEW.differentials) AS item
  WHERE item ->> 'monographId' NOT IN (SELECT id FROM monographs);

  IF FOUND THEN
    RAISE foreign_key_violation USING
      MESSAGE = format('monograph %s refers to the unknown id %s', NEW.id, unknown_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_references AFTER INSERT OR UPDATE ON monographs
  FOR EACH ROW EXECUTE FUNCTION check_monograph_references();
