-- In vendors and offers, a reviewed column only ever holds what an admin approved. What the vendor
-- has typed since waits in `changes`, which no public reply holds.

CREATE TABLE vendors (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
    verified boolean NOT NULL DEFAULT false,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
    name text,
    category_id uuid REFERENCES categories,
    city_id uuid REFERENCES cities,
    description text NOT NULL DEFAULT '',
    logo_path text,
    cover_path text,
    media jsonb NOT NULL DEFAULT '[]', -- [{ path, kind }], in gallery order
    phone text,
    email text,
    website text,
    facebook text,
    instagram text,
    tiktok text,
    address text,
    lat double precision,
    lng double precision,
    legal_name text,
    registration_number text,
    documents text[] NOT NULL DEFAULT '{}',
    checks jsonb NOT NULL DEFAULT '{}', -- { registration, address, phone }: when each was last made
    changes jsonb NOT NULL DEFAULT '{}',
    directory_words text[] NOT NULL DEFAULT '{}', -- what admins find it by, approved or not
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- These keep a city or category from being deleted while a change points at it.
    changed_city_id uuid GENERATED ALWAYS AS ((changes ->> 'cityId')::uuid) STORED REFERENCES cities,
    changed_category_id uuid GENERATED ALWAYS AS ((changes ->> 'categoryId')::uuid) STORED REFERENCES categories,
    CHECK (NOT verified OR (owner_id, name, category_id, city_id) IS NOT NULL)
);

CREATE FUNCTION first_picture(media jsonb) RETURNS text IMMUTABLE LANGUAGE sql AS $$
    SELECT jsonb_path_query_first(media, '$[*] ? (@.kind == "image").path') #>> '{}'
$$;

CREATE TABLE offers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    vendor_id uuid NOT NULL REFERENCES vendors,
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'archived')),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    published_at timestamptz,

    -- Reviewed. Amounts are in minor units.
    category_id uuid REFERENCES categories,
    city_id uuid REFERENCES cities,
    type text CHECK (type IN ('product', 'service')),
    title text,
    description text NOT NULL DEFAULT '',
    media jsonb NOT NULL DEFAULT '[]', -- [{ path, kind }], in gallery order
    price bigint CHECK (price >= 0),
    old_price bigint CHECK (old_price > price),
    delivery_fee bigint NOT NULL DEFAULT 0 CHECK (delivery_fee >= 0),
    payment_methods text[] NOT NULL DEFAULT '{}' CHECK (payment_methods <@ '{cash,online,partial}'),
    partial_percent integer CHECK (partial_percent BETWEEN 10 AND 90),
    expires_at timestamptz,
    changes jsonb NOT NULL DEFAULT '{}',

    -- The vendor's changes to these apply at once.
    stock integer CHECK (stock >= 0),
    max_people integer CHECK (max_people > 0),
    slots jsonb NOT NULL DEFAULT '[]', -- [{ weekday, start, end, capacity }]
    first_day date,
    closed_dates date[] NOT NULL DEFAULT '{}',

    -- Derived: by the triggers below, and by those on bookings and reviews.
    whole_city_id uuid,
    currency text COLLATE "C",
    time_zone text,
    booking_count integer NOT NULL DEFAULT 0,
    recent_booking_count integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    rating_sum integer NOT NULL DEFAULT 0,
    image_path text GENERATED ALWAYS AS (first_picture(media)) STORED,
    changed_city_id uuid GENERATED ALWAYS AS ((changes ->> 'cityId')::uuid) STORED REFERENCES cities,
    changed_category_id uuid GENERATED ALWAYS AS ((changes ->> 'categoryId')::uuid) STORED REFERENCES categories,

    CHECK ('partial' <> ALL (payment_methods) OR partial_percent IS NOT NULL),
    CHECK (status <> 'published' OR (category_id, city_id, type, title, price, expires_at, published_at) IS NOT NULL)
);
CREATE INDEX ON offers (vendor_id, created_at);

-- Each order that shoppers list offers in, for one city and for all locations.
CREATE INDEX ON offers (whole_city_id, published_at, id) WHERE status = 'published';
CREATE INDEX ON offers (published_at, id) WHERE status = 'published';
CREATE INDEX ON offers (category_id, whole_city_id, published_at, id, type) WHERE status = 'published';
CREATE INDEX ON offers (whole_city_id, currency, price, id) WHERE status = 'published';
CREATE INDEX ON offers (currency, price, id) WHERE status = 'published';
CREATE INDEX ON offers (whole_city_id, recent_booking_count, id) WHERE recent_booking_count > 0;
CREATE INDEX ON offers (recent_booking_count, id) WHERE recent_booking_count > 0;
CREATE INDEX ON offers (whole_city_id, id) WHERE status = 'published';
CREATE INDEX ON offers (category_id, whole_city_id, id);

-- A city in use keeps its parent, currency and zone, so these copies cannot go stale.
CREATE FUNCTION copy_city_to_offer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT whole_city_id, currency, time_zone INTO NEW.whole_city_id, NEW.currency, NEW.time_zone
    FROM cities WHERE id = NEW.city_id;
    RETURN NEW;
END $$;

CREATE TRIGGER copy_city BEFORE INSERT OR UPDATE OF city_id ON offers
FOR EACH ROW EXECUTE FUNCTION copy_city_to_offer();

-- The one gate. Every public read of an offer, and checkout, goes through this view.
CREATE VIEW public_offers AS
SELECT o.id, o.vendor_id, o.status, o.created_at, o.published_at, o.category_id, o.city_id, o.whole_city_id,
       o.type, o.title, o.description, o.media, o.image_path, o.price, o.old_price, o.delivery_fee, o.currency,
       o.payment_methods, o.partial_percent, o.expires_at, o.stock, o.max_people, o.slots, o.first_day,
       o.closed_dates, o.time_zone, o.booking_count, o.recent_booking_count, o.rating_count, o.rating_sum,
       o.expires_at <= now() AS expired,
       o.stock IS NOT NULL AND o.stock = 0 AS sold_out,
       v.name AS vendor_name, v.owner_id AS vendor_owner_id, v.logo_path AS vendor_logo_path,
       v.address AS vendor_address
FROM offers o
JOIN vendors v ON v.id = o.vendor_id
WHERE o.status = 'published' AND v.verified AND v.status = 'active';

-- What Home may show, picks and banners included.
CREATE VIEW offers_on_sale AS SELECT * FROM public_offers WHERE NOT expired AND NOT sold_out;

-- Locks are always taken vendor first, then offer. The vendor's is advisory because those queue
-- fairly: with a shared row lock, a rush of buyers could hold off a suspension for good.
CREATE FUNCTION lock_vendor(vendor uuid) RETURNS void LANGUAGE sql AS $$
    SELECT pg_advisory_xact_lock(uuid_hash_extended(vendor, 0))
$$;

-- Returns the offer as it stands once the locks are held, or no row if it is not public.
CREATE FUNCTION lock_offer(offer uuid) RETURNS SETOF public_offers LANGUAGE plpgsql ROWS 1 AS $$
BEGIN
    PERFORM pg_advisory_xact_lock_shared(uuid_hash_extended(vendor_id, 0)) FROM offers WHERE id = offer;
    PERFORM FROM offers WHERE id = offer FOR NO KEY UPDATE;
    RETURN QUERY SELECT * FROM public_offers WHERE id = offer;
END $$;

-- The server splits and folds the words itself, so no search depends on the database's locale.
CREATE TABLE offer_words (
    offer_id uuid PRIMARY KEY REFERENCES offers ON DELETE CASCADE,
    words tsvector NOT NULL
);
CREATE INDEX ON offer_words USING gin (words) WITH (fastupdate = off);

-- Every word of an approved title: the dictionary that a typo is corrected against.
CREATE TABLE title_words (word text COLLATE "C" PRIMARY KEY);
CREATE INDEX ON title_words (reverse(word));

CREATE TABLE picks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    offer_id uuid NOT NULL UNIQUE REFERENCES offers ON DELETE CASCADE,
    note text NOT NULL,
    sort integer NOT NULL DEFAULT 0,
    ends_at timestamptz
);

CREATE VIEW running_picks AS SELECT * FROM picks WHERE ends_at IS NULL OR ends_at > now();

CREATE TABLE banners (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    image_path text NOT NULL,
    headline text NOT NULL,
    offer_id uuid REFERENCES offers ON DELETE CASCADE,
    city_id uuid REFERENCES cities,
    active boolean NOT NULL DEFAULT true,
    sort integer NOT NULL DEFAULT 0
);
