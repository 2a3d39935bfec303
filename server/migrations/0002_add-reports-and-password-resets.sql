-- Up Migration

-- Finds the batches that are unfinished, or that finished since a date.
CREATE INDEX batches_completion_index ON batches (vendor_id, completed_at);

CREATE INDEX stops_failure_index ON stops (batch_id) INCLUDE (failure_reason)
  WHERE failure_reason IS NOT NULL;

-- An account has at most one code; requesting another replaces it.
CREATE TABLE password_resets (
  account_id uuid PRIMARY KEY REFERENCES accounts,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- Down Migration

DROP TABLE password_resets;
DROP INDEX stops_failure_index, batches_completion_index;
