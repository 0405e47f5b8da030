#!/usr/bin/env bash
# Runs a command beside a throw-away PostgreSQL cluster on loopback, for example
#   scripts/with-postgres.sh npx vitest run apps/server
# The command gets TEST_DATABASE_URL, and TEST_POSTGRES_CTL, a pg_ctl for that cluster.
set -euo pipefail

[ $# -gt 0 ] || { echo "usage: $0 COMMAND..." >&2; exit 2; }
bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)
[ -x "$bin/initdb" ] || { echo "PostgreSQL is not installed: apt-get install postgresql" >&2; exit 1; }

dir=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$dir/password"

# PostgreSQL refuses to run as root.
as_owner=
if [ "$(id -u)" = 0 ]; then
  as_owner='runuser -u postgres --'
  chown -R postgres "$dir"
fi

cat >"$dir/ctl" <<SCRIPT
#!/bin/sh
cd '$dir' && exec $as_owner '$bin/pg_ctl' --silent --wait -D data -l log "\$@"
SCRIPT
chmod +x "$dir/ctl"
trap '"$dir/ctl" stop -m immediate || true; rm -rf "$dir"' EXIT

(cd "$dir" && $as_owner "$bin/initdb" -D data -U tester -A scram-sha-256 --pwfile password \
  -E UTF8 --locale C --no-sync >/dev/null)
cat >>"$dir/data/postgresql.conf" <<SETTINGS
port = $port
listen_addresses = '127.0.0.1'
unix_socket_directories = ''
max_connections = 200
SETTINGS
"$dir/ctl" start

TEST_DATABASE_URL="postgres://tester:$password@127.0.0.1:$port/postgres" TEST_POSTGRES_CTL="$dir/ctl" "$@"
