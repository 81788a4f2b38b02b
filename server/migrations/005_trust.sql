-- A vendor's profile or an offer, as it was when sent for review.
CREATE TABLE submissions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    subject text NOT NULL CHECK (subject IN ('vendor', 'offer')),
    subject_id uuid NOT NULL,
    vendor_id uuid NOT NULL REFERENCES vendors,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'declined', 'withdrawn')),
    is_edit boolean NOT NULL, -- of something that shoppers already see
    snapshot jsonb NOT NULL,
    changed_fields text[] NOT NULL,
    checks text[] NOT NULL, -- those that approval needs
    reason text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    decided_at timestamptz
);
CREATE UNIQUE INDEX ON submissions (subject_id) WHERE status = 'pending';
CREATE INDEX ON submissions (subject_id, created_at);
CREATE INDEX ON submissions (vendor_id, subject) WHERE status = 'pending';
CREATE INDEX ON submissions (created_at, id) WHERE status = 'pending';

CREATE TABLE history (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    vendor_id uuid NOT NULL REFERENCES vendors,
    subject_id uuid NOT NULL,
    admin_id uuid NOT NULL, -- outlives the account
    author_id uuid, -- of a removed review, whom the reason may name
    action text NOT NULL,
    checks text[] NOT NULL DEFAULT '{}',
    reason text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON history (vendor_id, id);
CREATE INDEX ON history (subject_id, id);
CREATE INDEX ON history (author_id) WHERE author_id IS NOT NULL;

-- The one change allowed is erasing a reason, which deleting an account needs.
CREATE FUNCTION keep_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND NEW.reason IS NULL AND to_jsonb(NEW) - 'reason' = to_jsonb(OLD) - 'reason' THEN
        RETURN NEW;
    END IF;
    RAISE EXCEPTION 'The history is append-only';
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON history FOR EACH ROW EXECUTE FUNCTION keep_history();
CREATE TRIGGER never_emptied BEFORE TRUNCATE ON history EXECUTE FUNCTION keep_history();

CREATE TABLE appeals (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    vendor_id uuid NOT NULL REFERENCES vendors,
    suspension_id bigint NOT NULL UNIQUE REFERENCES history,
    message text NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'accepted', 'declined')),
    answer text,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject text NOT NULL CHECK (subject IN ('offer', 'vendor', 'review')),
    vendor_id uuid NOT NULL REFERENCES vendors,
    offer_id uuid REFERENCES offers,
    review_id uuid REFERENCES reviews ON DELETE CASCADE,
    subject_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(review_id, offer_id, vendor_id)) STORED,
    reason text NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'upheld')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON reports (subject_id, reporter_id) WHERE status = 'open';
CREATE INDEX ON reports (vendor_id) WHERE status = 'open';
CREATE INDEX ON reports (created_at, id) WHERE status = 'open';

-- A report goes with its review or its vendor, by several paths. Its reporter is still owed an answer.
CREATE FUNCTION answer_lapsed_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM graphile_worker.add_job('mailReportOutcome', json_build_object(
        'reporterId', id, 'subject', OLD.subject, 'status', 'lapsed', 'vendorId', OLD.vendor_id, 'offerId', OLD.offer_id))
    FROM users WHERE id = OLD.reporter_id;
    RETURN NULL;
END $$;

CREATE TRIGGER answer_lapsed AFTER DELETE ON reports FOR EACH ROW WHEN (OLD.status = 'open')
EXECUTE FUNCTION answer_lapsed_report();

CREATE VIEW queue AS
SELECT subject || 's' AS kind, id, created_at, vendor_id, nullif(subject_id, vendor_id) AS offer_id, subject,
       is_edit, cardinality(changed_fields) AS change_count
FROM submissions WHERE status = 'pending'
UNION ALL
SELECT 'reports', id, created_at, vendor_id, offer_id, subject, false, 0 FROM reports WHERE status = 'open'
UNION ALL
SELECT 'appeals', id, created_at, vendor_id, NULL, 'vendor', false, 0 FROM appeals WHERE status = 'open';

-- Where each vendor stands, with the decision that put it there.
CREATE VIEW vendor_standings AS
SELECT v.id AS vendor_id, decision.id AS decision_id, decision.reason, decision.created_at AS decided_at,
    CASE
        WHEN v.status = 'suspended' THEN 'suspended'
        WHEN v.verified THEN 'verified'
        WHEN EXISTS (SELECT FROM submissions WHERE subject_id = v.id AND status = 'pending') THEN 'waiting'
        WHEN decision.action = 'vendor_declined' THEN 'declined'
        WHEN v.name IS NOT NULL THEN 'revoked'
        ELSE 'unsubmitted'
    END AS state
FROM vendors v
LEFT JOIN LATERAL (
    SELECT * FROM history
    WHERE subject_id = v.id AND CASE v.status
        WHEN 'suspended' THEN action = 'vendor_suspended'
        ELSE action IN ('vendor_approved', 'vendor_declined', 'vendor_revoked') END
    ORDER BY id DESC LIMIT 1
) decision ON true;
