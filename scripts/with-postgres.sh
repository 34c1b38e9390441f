#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on a free loopback port.
set -euo pipefail

bin=${POSTGRES_BIN:-$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1)}
[ -x "$bin/initdb" ] || { echo "Install PostgreSQL, or set POSTGRES_BIN to its bin folder." >&2; exit 1; }

cluster=$(mktemp -d)
as_owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$cluster" && "${as_owner[@]}" "$bin/$1" -D "$cluster/data" "${@:2}" >/dev/null); }
trap 'postgres_tool pg_ctl -m immediate stop; rm -rf "$cluster"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p "crypto.randomUUID()")
echo "$password" >"$cluster/password"
postgres_tool initdb -U postgres -A scram-sha-256 --pwfile "$cluster/password" -E UTF8 --locale C --no-sync
postgres_tool pg_ctl -w -l "$cluster/log" start \
  -o "-h 127.0.0.1 -p $port -k $cluster -c max_connections=200 -c shared_buffers=1GB -c max_wal_size=4GB"

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
