-- One row for each attempt to take money online.
--   held ──► paid ──► refunding ──► refunded
--     ├────► declined     ▲
--     └────► abandoned ───┘ (or declined, once the provider says what became of the charge)
CREATE TABLE payments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(), -- also the provider's key for the charge
    user_id uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text NOT NULL,
    request_hash bytea,
    offer_id uuid NOT NULL REFERENCES offers,
    state text NOT NULL DEFAULT 'held'
        CHECK (state IN ('held', 'paid', 'declined', 'abandoned', 'refunding', 'refunded')),
    held_booking jsonb, -- the booking to create, whose stock and places are set aside
    payment_ref text NOT NULL,
    amount bigint NOT NULL CHECK (amount > 0),
    currency text NOT NULL,
    provider_message text,
    refund_key uuid NOT NULL DEFAULT gen_random_uuid(),
    refund_failures integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT one_payment_per_key UNIQUE (user_id, idempotency_key),
    CHECK ((state = 'held') = (held_booking IS NOT NULL))
);
CREATE UNIQUE INDEX one_charge_per_payment_ref ON payments (payment_ref) WHERE state <> 'declined';
CREATE INDEX ON payments (offer_id) WHERE state = 'held';
CREATE INDEX ON payments (created_at, id) WHERE state = 'refunding';

CREATE TABLE bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reference text COLLATE "C" NOT NULL UNIQUE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    offer_id uuid NOT NULL REFERENCES offers,
    vendor_id uuid NOT NULL REFERENCES vendors,
    kind text NOT NULL CHECK (kind IN ('reservation', 'order')),
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'confirmed', 'delivered', 'completed', 'cancelled')),
    units integer NOT NULL CHECK (units > 0), -- people or items
    created_at timestamptz NOT NULL DEFAULT now(),
    recent boolean NOT NULL DEFAULT true, -- counts towards Popular, until a job clears it at 30 days
    idempotency_key text COLLATE "C",
    request_hash bytea,

    -- The terms that it was made on. Amounts are in minor units.
    title text NOT NULL,
    vendor_name text NOT NULL,
    image_path text,
    offer_city_id uuid NOT NULL REFERENCES cities,
    currency text NOT NULL,
    unit_price bigint NOT NULL,
    delivery_fee bigint NOT NULL,
    total bigint NOT NULL,
    payment_method text NOT NULL CHECK (payment_method IN ('cash', 'online', 'partial')),
    partial_percent integer,
    amount_paid bigint NOT NULL DEFAULT 0,
    payment_id uuid REFERENCES payments,

    -- A reservation's slot: wall-clock time in the offer's city, and the same as instants.
    date date,
    time text,
    end_time text,
    starts_at timestamptz,
    ends_at timestamptz,
    note text,

    -- An order's delivery.
    recipient text,
    phone text,
    address text,
    city_id uuid REFERENCES cities,

    cancelled_by text CHECK (cancelled_by IN ('shopper', 'vendor', 'townpick')),
    cancel_reason text,
    happens_at timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(starts_at, created_at)) STORED,

    CONSTRAINT one_booking_per_key UNIQUE (user_id, idempotency_key),
    CHECK (total = unit_price * units + delivery_fee),
    CHECK (amount_paid BETWEEN 0 AND total),
    CHECK ((amount_paid > 0) = (payment_id IS NOT NULL)),
    CHECK ((status = 'cancelled') = (cancelled_by IS NOT NULL)),
    CHECK (kind = 'order' OR ((date, time, end_time, starts_at, ends_at) IS NOT NULL
                              AND delivery_fee = 0 AND status <> 'delivered'))
);
CREATE UNIQUE INDEX ON bookings (payment_id) WHERE payment_id IS NOT NULL;
CREATE INDEX ON bookings (user_id, happens_at, id);
CREATE INDEX ON bookings (vendor_id) WHERE status IN ('pending', 'confirmed');
CREATE INDEX ON bookings (offer_id, date);
CREATE INDEX ON bookings (created_at) WHERE recent;

-- A vendor's list runs: waiting for an answer, then being served, both soonest first, then the
-- finished, newest first. One number holds that order, so that an index can.
CREATE FUNCTION serving_order(status text, happens_at timestamptz) RETURNS bigint IMMUTABLE LANGUAGE sql AS $$
    SELECT CASE status WHEN 'pending' THEN 1 WHEN 'confirmed' THEN 2 WHEN 'delivered' THEN 2 ELSE 4 END * 1e14::bigint
        + CASE WHEN status IN ('completed', 'cancelled') THEN -1 ELSE 1 END
        * (1000 * date_part('epoch', happens_at AT TIME ZONE 'UTC'))::bigint
$$;
CREATE INDEX ON bookings (vendor_id, serving_order(status, happens_at), id);

CREATE VIEW taken_places AS
SELECT offer_id, date, time, units FROM bookings WHERE status <> 'cancelled'
UNION ALL
SELECT offer_id, (held_booking ->> 'date')::date, held_booking ->> 'time', (held_booking ->> 'units')::integer
FROM payments WHERE state = 'held';

CREATE FUNCTION count_new_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE offers
    SET booking_count = booking_count + added.total, recent_booking_count = recent_booking_count + added.recent
    FROM (SELECT offer_id, count(*) AS total, count(*) FILTER (WHERE recent) AS recent
          FROM new_bookings WHERE status <> 'cancelled' GROUP BY offer_id) added
    WHERE id = added.offer_id;
    RETURN NULL;
END $$;

CREATE TRIGGER count_new AFTER INSERT ON bookings REFERENCING NEW TABLE AS new_bookings
FOR EACH STATEMENT EXECUTE FUNCTION count_new_bookings();

CREATE FUNCTION uncount_booking() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE offers
    SET booking_count = booking_count - (NEW.status = 'cancelled')::integer,
        recent_booking_count = recent_booking_count - OLD.recent::integer
    WHERE id = NEW.offer_id;
    RETURN NULL;
END $$;

CREATE TRIGGER uncount AFTER UPDATE OF status, recent ON bookings FOR EACH ROW
WHEN (OLD.status <> 'cancelled' AND (NEW.status = 'cancelled' OR (OLD.recent AND NOT NEW.recent)))
EXECUTE FUNCTION uncount_booking();
