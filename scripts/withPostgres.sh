#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a scratch cluster on loopback, which is then removed.
# Needs Debian's postgresql package.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
cluster=$(mktemp -d)
password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
  process.stdout.write(String(s.address().port));
  s.close();
})')
echo "$password" >"$cluster/password"

# PostgreSQL refuses to run as root.
run_as=()
if [ "$(id -u)" -eq 0 ]; then
  chown -R postgres "$cluster"
  run_as=(setpriv --reuid postgres --regid postgres --init-groups)
fi
postgres() { (cd "$cluster" && "${run_as[@]}" "$bin/$1" --pgdata data "${@:2}" >/dev/null); }

remove_cluster() {
  [ ! -f "$cluster/data/postmaster.pid" ] || postgres pg_ctl stop --mode immediate
  rm -rf "$cluster"
}
trap remove_cluster EXIT

postgres initdb --username postgres --pwfile password --auth scram-sha-256 --encoding UTF8 --locale C.UTF-8 --no-sync
postgres pg_ctl start --wait --log log \
  --options "-c listen_addresses=127.0.0.1 -c port=$port -c unix_socket_directories= -c max_connections=300" ||
  { cat "$cluster/log" >&2 && exit 1; }

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
