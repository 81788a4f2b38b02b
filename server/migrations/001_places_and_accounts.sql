-- A row with a parent is an area of that city: `name` is the city's and `area` its own.
CREATE TABLE cities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    parent_id uuid REFERENCES cities CHECK (parent_id <> id),
    whole_city_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(parent_id, id)) STORED,
    name text NOT NULL,
    area text,
    label text NOT NULL GENERATED ALWAYS AS (coalesce(area || ', ', '') || name) STORED,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    time_zone text NOT NULL,
    currency text COLLATE "C" NOT NULL
);

CREATE TABLE categories (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    icon text NOT NULL,
    sort integer NOT NULL DEFAULT 0
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    full_name text NOT NULL,
    phone text,
    role text NOT NULL DEFAULT 'shopper' CHECK (role IN ('shopper', 'vendor', 'admin')),
    default_city_id uuid REFERENCES cities ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE addresses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    label text NOT NULL DEFAULT '',
    recipient text NOT NULL,
    phone text NOT NULL,
    address text NOT NULL,
    city_id uuid NOT NULL REFERENCES cities,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON addresses (user_id, created_at, id);

CREATE TABLE uploads (
    path text PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('image', 'video', 'document')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON uploads (owner_id);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    email text NOT NULL,
    client_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    wrong_tries integer NOT NULL DEFAULT 0,
    used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_codes (email, id);
