/**
 * Format version 1. Times are epoch milliseconds. A TEXT column named raw_* holds a ByteString.
 * A column named search_* holds the output of normalizeSearchText.
 */
export const initialSchema = `
CREATE TABLE servers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  host TEXT NOT NULL,
  port INTEGER NOT NULL,
  use_tls INTEGER NOT NULL,
  requires_login INTEGER NOT NULL,
  username TEXT NOT NULL,
  password_ref TEXT NOT NULL,
  default_charset TEXT NOT NULL,
  poster_name TEXT NOT NULL,
  poster_email TEXT NOT NULL,
  signature TEXT NOT NULL,
  max_fetch INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  is_verified INTEGER NOT NULL,
  is_posting_allowed INTEGER NOT NULL DEFAULT 1,
  has_auth_failed INTEGER NOT NULL DEFAULT 0,
  -- NULL until a group list has been downloaded completely.
  group_list_fetched_at INTEGER
);

CREATE TABLE group_infos (
  server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
  raw_name TEXT NOT NULL,
  low INTEGER NOT NULL,
  high INTEGER NOT NULL,
  status TEXT NOT NULL,
  raw_description TEXT NOT NULL DEFAULT '',
  search_name TEXT NOT NULL,
  search_description TEXT NOT NULL DEFAULT '',
  -- Counts the server's list downloads. A complete download deletes the rows of earlier ones.
  list_version INTEGER NOT NULL,
  PRIMARY KEY (server_id, raw_name)
) WITHOUT ROWID;

CREATE TABLE subscriptions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
  raw_name TEXT NOT NULL,
  name TEXT NOT NULL,
  low_water INTEGER NOT NULL DEFAULT 0,
  high_water INTEGER NOT NULL DEFAULT 0,
  last_fetched_at INTEGER,
  charset_override TEXT,
  -- Why the server refused this group at the last refresh.
  error_code TEXT,
  unread_count INTEGER NOT NULL DEFAULT 0,
  thread_count INTEGER NOT NULL DEFAULT 0,
  filtered_count INTEGER NOT NULL DEFAULT 0,
  UNIQUE (server_id, raw_name)
);

-- Article numbers up to high_water whose headers have not been fetched.
CREATE TABLE missing_ranges (
  subscription_id INTEGER NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  low INTEGER NOT NULL,
  high INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('pending', 'refetch', 'skipped')),
  PRIMARY KEY (subscription_id, low)
) WITHOUT ROWID;

-- Disjoint ranges of article numbers whose headers are inserted as read.
CREATE TABLE read_ranges (
  subscription_id INTEGER NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  low INTEGER NOT NULL,
  high INTEGER NOT NULL,
  PRIMARY KEY (subscription_id, low)
) WITHOUT ROWID;

-- Read articles whose headers were deleted. A header with such a Message-ID is inserted as read.
CREATE TABLE removed_articles (
  message_id TEXT NOT NULL,
  server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
  PRIMARY KEY (message_id, server_id)
) WITHOUT ROWID;

CREATE TABLE headers (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  subscription_id INTEGER NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  -- NULL for an article fetched by Message-ID, or stored before the server renumbered the group.
  article_number INTEGER,
  root_id INTEGER NOT NULL,
  parent_id INTEGER,
  depth INTEGER NOT NULL,
  date INTEGER NOT NULL,
  is_read INTEGER NOT NULL DEFAULT 0,
  is_favourite INTEGER NOT NULL DEFAULT 0,
  is_watched INTEGER NOT NULL DEFAULT 0,
  is_filtered INTEGER NOT NULL DEFAULT 0,
  is_own INTEGER NOT NULL DEFAULT 0,
  is_subject_only_reply INTEGER NOT NULL,
  -- The result of the last failed fetch. A row in bodies takes precedence and means 'loaded'.
  body_state TEXT NOT NULL DEFAULT 'none',
  byte_count INTEGER NOT NULL,
  line_count INTEGER NOT NULL,
  group_count INTEGER NOT NULL,
  message_id TEXT NOT NULL,
  subject TEXT NOT NULL,
  from_name TEXT NOT NULL,
  from_address TEXT NOT NULL COLLATE NOCASE,
  subject_key TEXT NOT NULL,
  search_subject TEXT NOT NULL,
  search_sender TEXT NOT NULL,
  -- Both are NULL when neither value depends on the charset.
  raw_subject TEXT,
  raw_from TEXT,
  -- Message-IDs separated by one space.
  reference_ids TEXT NOT NULL,
  UNIQUE (message_id, subscription_id)
);
CREATE INDEX headers_by_root ON headers (root_id, parent_id);
CREATE INDEX headers_by_date ON headers (subscription_id, date);
CREATE INDEX roots_by_subject ON headers (subscription_id, subject_key) WHERE parent_id IS NULL;
CREATE INDEX subject_only_replies ON headers (subscription_id, subject_key)
  WHERE is_subject_only_reply;
CREATE INDEX favourite_headers ON headers (subscription_id, date) WHERE is_favourite;
CREATE INDEX own_headers ON headers (date) WHERE is_own;
CREATE INDEX filtered_headers ON headers (subscription_id, date) WHERE is_filtered;

-- References that would become the header's parent if their article arrived.
CREATE TABLE unresolved_references (
  header_id INTEGER NOT NULL REFERENCES headers ON DELETE CASCADE,
  message_id TEXT NOT NULL,
  PRIMARY KEY (header_id, message_id)
) WITHOUT ROWID;
CREATE INDEX unresolved_references_by_message_id ON unresolved_references (message_id);

-- Derived from headers by rewriteThreads. Filtered headers count only in filtered_count.
CREATE TABLE threads (
  root_id INTEGER PRIMARY KEY,
  subscription_id INTEGER NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  -- The root, or the shallowest unfiltered header when the root is filtered.
  first_header_id INTEGER NOT NULL,
  latest_date INTEGER NOT NULL,
  article_count INTEGER NOT NULL,
  unread_count INTEGER NOT NULL,
  filtered_count INTEGER NOT NULL,
  has_favourite INTEGER NOT NULL,
  is_watched INTEGER NOT NULL
);
CREATE INDEX threads_by_activity ON threads (subscription_id, latest_date);
CREATE INDEX unread_threads ON threads (subscription_id, latest_date) WHERE unread_count > 0;
CREATE INDEX watched_threads ON threads (latest_date) WHERE is_watched;

CREATE TRIGGER add_thread_counts AFTER INSERT ON threads BEGIN
  UPDATE subscriptions SET
    unread_count = unread_count + new.unread_count,
    thread_count = thread_count + (new.article_count > 0),
    filtered_count = filtered_count + new.filtered_count
  WHERE id = new.subscription_id;
END;

CREATE TRIGGER subtract_thread_counts AFTER DELETE ON threads BEGIN
  UPDATE subscriptions SET
    unread_count = unread_count - old.unread_count,
    thread_count = thread_count - (old.article_count > 0),
    filtered_count = filtered_count - old.filtered_count
  WHERE id = old.subscription_id;
END;

-- One row serves every group of the server that the article was crossposted to.
CREATE TABLE bodies (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
  message_id TEXT NOT NULL,
  forced_charset TEXT,
  raw_bytes BLOB NOT NULL,
  UNIQUE (server_id, message_id)
);

-- A cache of decoded body text. A body without a row here has not been decoded for search yet.
CREATE TABLE body_texts (
  body_id INTEGER PRIMARY KEY REFERENCES bodies ON DELETE CASCADE,
  search_text TEXT NOT NULL
);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  server_id TEXT NOT NULL REFERENCES servers ON DELETE CASCADE,
  -- group_names, followup_to and reference_ids are JSON arrays.
  group_names TEXT NOT NULL,
  followup_to TEXT NOT NULL,
  reference_ids TEXT NOT NULL,
  reply_to TEXT NOT NULL,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  -- JSON: the relative path, dimensions and size of the image.
  image TEXT,
  state TEXT NOT NULL CHECK (state IN ('editing', 'sending', 'failed', 'sent')),
  -- JSON: the Failure of the last attempt.
  failure TEXT,
  -- Assigned before the first attempt, so that a resend can ask the server for it.
  message_id TEXT UNIQUE,
  -- The hash of the content that was last transmitted under message_id.
  transmitted_hash TEXT,
  updated_at INTEGER NOT NULL
);

CREATE TABLE kill_file_rules (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  -- NULL applies the rule to every group.
  subscription_id INTEGER REFERENCES subscriptions ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('sender', 'subject', 'thread', 'crosspost')),
  -- What is compared: normalised text, a Message-ID or a group count.
  pattern TEXT NOT NULL,
  label TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
`;
