CREATE TABLE reviews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    offer_id uuid NOT NULL REFERENCES offers,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, offer_id)
);
CREATE INDEX ON reviews (offer_id, created_at, id);

CREATE FUNCTION count_review() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE offers
    SET rating_count = rating_count + num_nonnulls(NEW.stars) - num_nonnulls(OLD.stars),
        rating_sum = rating_sum + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0)
    WHERE id = coalesce(NEW.offer_id, OLD.offer_id);
    RETURN NULL;
END $$;

CREATE TRIGGER count_review AFTER INSERT OR DELETE OR UPDATE OF stars ON reviews
FOR EACH ROW EXECUTE FUNCTION count_review();
