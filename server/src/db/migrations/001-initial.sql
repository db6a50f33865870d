-- Accounts

CREATE TABLE owners (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text,
  email_confirmed boolean NOT NULL DEFAULT false,
  alert_mail_after timestamptz NOT NULL DEFAULT 'epoch',
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  may_reset_until timestamptz,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (owner_id);

CREATE TABLE sign_in_codes (
  owner_id uuid PRIMARY KEY REFERENCES owners ON DELETE CASCADE,
  code_hash text,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL,
  mail_due_at timestamptz
);

CREATE TABLE devices (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  push_token text NOT NULL UNIQUE,
  platform text NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON devices (owner_id);
CREATE INDEX ON devices (session_id);

-- Restaurants. Intake rewrites a restaurant's row on every commit, so its pages keep room for that.

CREATE TABLE restaurants (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES owners,
  name text NOT NULL,
  currency text NOT NULL,
  time_zone text NOT NULL,
  day_start_hour integer NOT NULL DEFAULT 0,
  link_code_hash text NOT NULL UNIQUE,
  last_address text,
  last_event_at timestamptz,
  sent_types jsonb NOT NULL DEFAULT '{}',
  till_clock jsonb NOT NULL DEFAULT '{"offMs": 0}',
  unread_alerts integer NOT NULL DEFAULT 0,
  last_alert_seq integer NOT NULL DEFAULT 0,
  silence_due_at timestamptz,
  created_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX ON restaurants (owner_id);

CREATE TABLE alert_settings (
  restaurant_id uuid PRIMARY KEY REFERENCES restaurants,
  enabled jsonb NOT NULL
    DEFAULT '{"bill_deleted": true, "discount_requested": true, "dish_removed": true, "write_off": true}',
  discount_threshold_pct integer NOT NULL DEFAULT 0,
  write_off_threshold numeric NOT NULL DEFAULT 0,
  quiet_start text,
  quiet_end text,
  mail_unread_alerts boolean NOT NULL DEFAULT true,
  mail_silence boolean NOT NULL DEFAULT true,
  summary_hour integer,
  summary_due_at timestamptz,
  summary_sent_for date
);
CREATE INDEX ON alert_settings (summary_due_at) WHERE summary_due_at IS NOT NULL;

-- The ledger. Its rows are written and removed only under their restaurant's row lock, which does the job of a
-- foreign key without a check per row. Keys of growing tables start with the till's id, so that a planner with
-- no statistics on a new restaurant cannot take them for a way to scan that restaurant.

CREATE TABLE events (
  id text COLLATE "C",
  restaurant_id uuid,
  type text NOT NULL,
  kind text COLLATE "C" NOT NULL,
  record_id text COLLATE "C" NOT NULL,
  occurred_at text NOT NULL,
  at timestamptz NOT NULL,
  sequence double precision NOT NULL,
  data jsonb NOT NULL,
  PRIMARY KEY (id, restaurant_id)
);
CREATE INDEX events_by_record ON events (restaurant_id, kind, record_id, at);
CREATE INDEX events_moving_cash ON events (restaurant_id, record_id, at) WHERE type = 'cash_moved';
CREATE INDEX events_with_cost ON events (restaurant_id, record_id, at)
  WHERE type = 'stock_updated' AND data ? 'costPrice';

CREATE TABLE bills (
  id text COLLATE "C",
  restaurant_id uuid,
  number text,
  table_id text COLLATE "C",
  waiter_name text,
  guests integer,
  status text NOT NULL,
  total numeric NOT NULL,
  discount_total numeric,
  tax numeric,
  tip numeric,
  payment_method text,
  payments jsonb,
  cash_taken numeric NOT NULL,
  cost_of_goods numeric NOT NULL,
  line_count integer NOT NULL,
  uncosted_lines integer NOT NULL,
  merged_into_id text COLLATE "C",
  opened_at timestamptz NOT NULL,
  closed_at timestamptz,
  last_event_at timestamptz NOT NULL,
  listed_at timestamptz NOT NULL,
  date date NOT NULL,
  search_key text NOT NULL,
  PRIMARY KEY (id, restaurant_id)
);
CREATE INDEX bills_by_day ON bills (restaurant_id, date, listed_at, id);
CREATE INDEX bills_unpaid ON bills (restaurant_id, status, date, listed_at, id) WHERE status <> 'paid';
CREATE INDEX bills_discounted ON bills (restaurant_id, date) WHERE discount_total <> 0;

CREATE TABLE bill_lines (
  bill_id text COLLATE "C",
  restaurant_id uuid,
  position integer,
  line_id text,
  dish_name text NOT NULL,
  qty numeric NOT NULL,
  price numeric NOT NULL,
  discount_pct numeric,
  amount numeric,
  removed boolean NOT NULL,
  product_id text COLLATE "C",
  -- When the bill was paid, on a line that takes its cost from its product.
  costed_at timestamptz,
  PRIMARY KEY (bill_id, restaurant_id, position)
);
CREATE INDEX bill_lines_by_product ON bill_lines (restaurant_id, product_id, costed_at) WHERE costed_at IS NOT NULL;

CREATE TABLE refunds (
  id text COLLATE "C",
  restaurant_id uuid,
  bill_id text COLLATE "C",
  amount numeric NOT NULL,
  tax numeric,
  cost numeric,
  staff_name text,
  reason text,
  voided boolean NOT NULL,
  at timestamptz NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (id, restaurant_id)
);
CREATE INDEX ON refunds (bill_id, restaurant_id);
CREATE INDEX ON refunds (restaurant_id, date, at, id);

CREATE TABLE expenses (
  id text COLLATE "C",
  restaurant_id uuid,
  amount numeric NOT NULL,
  category text,
  note text,
  at timestamptz NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (id, restaurant_id)
);
CREATE INDEX ON expenses (restaurant_id, date);

CREATE TABLE daily_summaries (
  restaurant_id uuid,
  date date,
  revenue numeric NOT NULL,
  cost_of_goods numeric NOT NULL,
  expenses numeric NOT NULL,
  profit numeric NOT NULL,
  tax numeric NOT NULL,
  refunds numeric NOT NULL,
  tips numeric NOT NULL,
  paid_bills integer NOT NULL,
  guests double precision NOT NULL,
  uncosted_lines integer NOT NULL,
  bills_without_lines integer NOT NULL,
  hourly numeric[] NOT NULL,
  PRIMARY KEY (restaurant_id, date)
) WITH (fillfactor = 70);

CREATE TABLE daily_tallies (
  restaurant_id uuid,
  dimension text COLLATE "C",
  date date,
  key text COLLATE "C",
  amount numeric NOT NULL,
  count numeric NOT NULL,
  PRIMARY KEY (restaurant_id, dimension, date, key)
) WITH (fillfactor = 70);

CREATE TABLE day_closings (
  restaurant_id uuid,
  date date,
  revenue numeric NOT NULL,
  PRIMARY KEY (restaurant_id, date)
);

CREATE TABLE cash_states (
  restaurant_id uuid,
  register_id text COLLATE "C",
  amount numeric NOT NULL,
  report_id text COLLATE "C" NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (restaurant_id, register_id)
);

CREATE TABLE cash_reports (
  id text COLLATE "C",
  restaurant_id uuid,
  register_id text COLLATE "C" NOT NULL,
  at timestamptz NOT NULL,
  sequence double precision NOT NULL,
  date date NOT NULL,
  amount numeric NOT NULL,
  counted boolean NOT NULL,
  staff_name text,
  expected numeric,
  -- The movements after this report, up to and including the moment of the next.
  moved_after numeric NOT NULL,
  PRIMARY KEY (id, restaurant_id)
);
CREATE INDEX ON cash_reports (restaurant_id, register_id, at);
CREATE INDEX ON cash_reports (restaurant_id, date) WHERE counted;

CREATE TABLE products (
  id text COLLATE "C",
  restaurant_id uuid,
  name text,
  write_off_name text,
  unit text,
  quantity numeric,
  min_level numeric,
  cost_price numeric,
  removed boolean NOT NULL,
  stocked boolean NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  stamps jsonb NOT NULL,
  PRIMARY KEY (id, restaurant_id)
);
CREATE INDEX products_low_first ON products (restaurant_id, stocked, search_key, id) WHERE NOT removed;

CREATE TABLE dining_tables (
  restaurant_id uuid,
  id text COLLATE "C",
  label text,
  area text,
  seats integer,
  state text,
  removed boolean,
  stamps jsonb NOT NULL,
  PRIMARY KEY (restaurant_id, id)
);

CREATE TABLE table_departures (
  restaurant_id uuid,
  table_id text COLLATE "C",
  at timestamptz,
  bill_id text COLLATE "C",
  PRIMARY KEY (restaurant_id, table_id, at, bill_id)
);

CREATE TABLE shifts (
  id text COLLATE "C",
  restaurant_id uuid,
  staff_name text NOT NULL,
  role text,
  start_at timestamptz NOT NULL,
  end_at timestamptz,
  PRIMARY KEY (id, restaurant_id)
);
CREATE INDEX ON shifts (restaurant_id, start_at);
CREATE INDEX ON shifts (restaurant_id, end_at, start_at);

CREATE TABLE alerts (
  event_id text COLLATE "C",
  restaurant_id uuid,
  id uuid NOT NULL UNIQUE,
  -- Counts a restaurant's alerts in order of arrival.
  seq integer NOT NULL,
  type text COLLATE "C" NOT NULL,
  staff_name text,
  amount numeric,
  ref_id text COLLATE "C" NOT NULL,
  details jsonb NOT NULL,
  occurred_at timestamptz NOT NULL,
  date date NOT NULL,
  received_at timestamptz NOT NULL,
  muted_by text,
  read boolean NOT NULL,
  note text,
  note_saved_at timestamptz,
  answer_by timestamptz,
  decision text,
  decided_at timestamptz,
  push_due_at timestamptz,
  push_tries integer NOT NULL,
  mail_due_at timestamptz,
  PRIMARY KEY (event_id, restaurant_id)
);
CREATE INDEX alerts_newest ON alerts (restaurant_id, date, occurred_at, seq);
CREATE INDEX alerts_by_type ON alerts (restaurant_id, type, date, occurred_at, seq);
CREATE INDEX alerts_unread ON alerts (restaurant_id, date, occurred_at, seq) WHERE NOT read;
CREATE INDEX alerts_by_record ON alerts (ref_id, restaurant_id, date, occurred_at, seq);
CREATE INDEX alerts_notifying ON alerts (restaurant_id, seq) WHERE muted_by IS NULL;
CREATE INDEX alerts_to_push ON alerts (push_due_at) WHERE push_due_at IS NOT NULL;
CREATE INDEX alerts_to_mail ON alerts (restaurant_id, mail_due_at) WHERE mail_due_at IS NOT NULL;

CREATE TABLE write_off_totals (
  restaurant_id uuid,
  product_id text COLLATE "C",
  count integer NOT NULL,
  unpriced integer NOT NULL,
  qty numeric NOT NULL,
  amount numeric NOT NULL,
  PRIMARY KEY (restaurant_id, product_id)
);

CREATE TABLE intake_problems (
  restaurant_id uuid,
  kind text,
  event_id text COLLATE "C",
  event_type text,
  field text,
  message text NOT NULL,
  times integer NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (restaurant_id, kind, event_id)
);

-- The shapes that rate-limiter-flexible and socket.io's adapter expect.

CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);

CREATE TABLE socket_io_attachments (id bigserial UNIQUE, created_at timestamptz DEFAULT now(), payload bytea);
