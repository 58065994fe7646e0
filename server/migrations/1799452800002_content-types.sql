-- Up Migration

-- These rules refuse whatever the schemas in contract/ refuse, because a phone discards a whole
-- response that holds one malformed item.
--
-- The functions have SQL-standard bodies, which are bound when they are created. A quoted body would
-- not resolve under the empty search_path that pg_dump restores with.

-- The bracket lists the characters that JavaScript counts as white space.
CREATE FUNCTION is_content_text(value text) RETURNS boolean IMMUTABLE
RETURN coalesce(
  value ~ '[^\t\n\v\f\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]', false
);

CREATE FUNCTION is_content_id(value text) RETURNS boolean IMMUTABLE
RETURN value ~ '^[a-z0-9]+(-[a-z0-9]+)*$';

CREATE FUNCTION is_text_list(list text[]) RETURNS boolean IMMUTABLE
RETURN NOT EXISTS (SELECT FROM unnest(list) AS item WHERE NOT is_content_text(item));

CREATE DOMAIN content_id AS text CHECK (is_content_id(VALUE));

CREATE DOMAIN content_text AS text CHECK (VALUE IS NULL OR is_content_text(VALUE));

CREATE DOMAIN text_list AS text[]
  CONSTRAINT one_dimension CHECK (array_ndims(VALUE) = 1)
  CONSTRAINT no_blank_item CHECK (is_text_list(VALUE));

-- NaN sorts above Infinity, so the upper bound refuses both.
CREATE DOMAIN positive_number AS double precision CHECK (VALUE > 0 AND VALUE < 'Infinity');

CREATE DOMAIN positive_number_list AS double precision[]
  CONSTRAINT one_dimension CHECK (array_ndims(VALUE) = 1)
  CONSTRAINT positive_items CHECK (
    VALUE IS NULL OR (0 < ALL (VALUE) AND 'Infinity' > ALL (VALUE)) IS TRUE
  );

-- Unknown keys are refused too: a misspelled key would be a correction that never takes effect.
CREATE FUNCTION has_exact_keys(value jsonb, VARIADIC keys text[]) RETURNS boolean IMMUTABLE
RETURN CASE jsonb_typeof(value) WHEN 'object' THEN value ?& keys AND value - keys = '{}' ELSE false END;

CREATE FUNCTION is_json_text(value jsonb) RETURNS boolean IMMUTABLE
RETURN jsonb_typeof(value) = 'string' AND is_content_text(value #>> '{}');

CREATE FUNCTION is_json_id(value jsonb) RETURNS boolean IMMUTABLE
RETURN jsonb_typeof(value) = 'string' AND is_content_id(value #>> '{}');

-- The cast raises an error for a number that JavaScript would read as 0 or Infinity.
CREATE FUNCTION is_json_positive_number(value jsonb) RETURNS boolean IMMUTABLE
RETURN CASE jsonb_typeof(value) WHEN 'number' THEN value::double precision > 0 ELSE false END;

CREATE FUNCTION is_json_period(value jsonb) RETURNS boolean IMMUTABLE
RETURN value::text ~ '^[0-9]{1,9}$';

-- The cast raises an error for a date that does not exist.
CREATE FUNCTION is_json_date(value jsonb) RETURNS boolean IMMUTABLE
RETURN CASE
  WHEN value::text ~ '^"[0-9]{4}-[0-9]{2}-[0-9]{2}"$' THEN (value #>> '{}')::date IS NOT NULL
  ELSE false
END;

CREATE FUNCTION is_dose(dose jsonb) RETURNS boolean IMMUTABLE
RETURN has_exact_keys(dose, 'min', 'max', 'loading', 'unit', 'labelText')
  AND is_json_positive_number(dose -> 'min')
  AND is_json_positive_number(dose -> 'max')
  AND dose -> 'min' <= dose -> 'max'
  AND (dose -> 'loading' = 'null' OR is_json_positive_number(dose -> 'loading'))
  AND dose -> 'unit' IN (
    '"mg/kg"', '"IU/kg"', '"mg/animal"', '"mcg/animal"', '"IU/animal"', '"mL/animal"',
    '"tube/quarter"'
  )
  AND is_json_text(dose -> 'labelText');

CREATE FUNCTION is_milk_label(milk jsonb) RETURNS boolean IMMUTABLE
RETURN CASE milk ->> 'kind'
  WHEN 'hours' THEN has_exact_keys(milk, 'kind', 'hours') AND is_json_period(milk -> 'hours')
  WHEN 'notStated' THEN has_exact_keys(milk, 'kind')
  WHEN 'notForLactatingDairy' THEN has_exact_keys(milk, 'kind')
  WHEN 'dryCow' THEN has_exact_keys(milk, 'kind', 'minDryDays', 'postCalvingHours')
    AND is_json_period(milk -> 'minDryDays')
    AND is_json_period(milk -> 'postCalvingHours')
  ELSE false
END;

CREATE FUNCTION is_meat_label(meat jsonb) RETURNS boolean IMMUTABLE
RETURN CASE meat ->> 'kind'
  WHEN 'days' THEN has_exact_keys(meat, 'kind', 'days') AND is_json_period(meat -> 'days')
  WHEN 'notStated' THEN has_exact_keys(meat, 'kind')
  ELSE false
END;

CREATE FUNCTION is_source(source jsonb) RETURNS boolean IMMUTABLE
RETURN has_exact_keys(source, 'citation', 'editionNotBefore')
  AND is_json_text(source -> 'citation')
  AND is_json_date(source -> 'editionNotBefore');

CREATE FUNCTION is_differential_list(list jsonb) RETURNS boolean IMMUTABLE
RETURN jsonb_array_length(list) > 0 AND (
  SELECT bool_and(
    has_exact_keys(item, 'name', 'monographId')
    AND is_json_text(item -> 'name')
    AND (item -> 'monographId' = 'null' OR is_json_id(item -> 'monographId'))
  )
  FROM jsonb_array_elements(list) AS item
);

CREATE FUNCTION is_treatment_class_list(list jsonb) RETURNS boolean IMMUTABLE
RETURN jsonb_array_length(list) > 0 AND (
  SELECT bool_and(
    has_exact_keys(item, 'class', 'drugId', 'doseRange', 'note')
    AND is_json_text(item -> 'class')
    AND (
      (is_json_id(item -> 'drugId') AND item -> 'doseRange' = 'null')
      OR (item -> 'drugId' = 'null' AND is_json_text(item -> 'doseRange'))
    )
    AND (item -> 'note' = 'null' OR is_json_text(item -> 'note'))
  )
  FROM jsonb_array_elements(list) AS item
);
