-- Up Migration

CREATE DOMAIN question_options AS text_list CHECK (cardinality(VALUE) = 4);
CREATE DOMAIN option_index AS integer CHECK (VALUE BETWEEN 0 AND 3);

CREATE TABLE questions (
  id content_id PRIMARY KEY,
  stem content_text NOT NULL,
  options question_options NOT NULL,
  answer_index option_index NOT NULL,
  explanation content_text NOT NULL,
  monograph_id content_id NOT NULL REFERENCES monographs,
  is_retired boolean NOT NULL DEFAULT false
);

CREATE TRIGGER keep_ids BEFORE DELETE OR TRUNCATE OR UPDATE OF id ON questions
  EXECUTE FUNCTION refuse_id_removal();

-- Rows are copies, so that editing the bank does not change a deck that is being played.
CREATE TABLE deck_questions (
  deck_date date NOT NULL,
  origin text NOT NULL CHECK (origin IN ('published', 'drawn')),
  question_order integer NOT NULL CHECK (question_order BETWEEN 1 AND 12),
  question_id content_id NOT NULL,
  stem content_text NOT NULL,
  options question_options NOT NULL,
  answer_index option_index NOT NULL,
  explanation content_text NOT NULL,
  monograph_id content_id NOT NULL REFERENCES monographs,
  PRIMARY KEY (deck_date, origin, question_order),
  UNIQUE (deck_date, origin, question_id)
);

CREATE PROCEDURE store_deck(target_date date, question_ids text[], target_origin text = 'published')
LANGUAGE plpgsql AS $$
DECLARE
  question_count integer;
BEGIN
  DELETE FROM deck_questions WHERE deck_date = target_date AND origin = target_origin;

  INSERT INTO deck_questions
  SELECT target_date, target_origin, question_order,
    id, stem, options, answer_index, explanation, monograph_id
  FROM unnest(question_ids) WITH ORDINALITY AS selected (id, question_order)
  JOIN questions USING (id)
  WHERE NOT is_retired;

  GET DIAGNOSTICS question_count = ROW_COUNT;
  IF question_count <> 12 THEN
    RAISE check_violation USING
      MESSAGE = format('question_ids must name 12 active questions, found %s', question_count);
  END IF;
END $$;

CREATE TABLE drill_results (
  device_key uuid NOT NULL,
  deck_date date NOT NULL,
  iso_week text NOT NULL CHECK (iso_week = to_char(deck_date::timestamp, 'IYYY-"W"IW')),
  score integer NOT NULL CHECK (score BETWEEN 0 AND 240),
  duration_ms integer NOT NULL CHECK (duration_ms BETWEEN 0 AND 360000),
  nickname text NOT NULL CHECK (char_length(nickname) BETWEEN 1 AND 20),
  PRIMARY KEY (device_key, deck_date)
);

CREATE INDEX ON drill_results (iso_week);
