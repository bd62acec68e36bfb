# Sourced by .ci/run: installs the system packages and manages temporary MySQL and coturn servers.

temporary_directory=$(mktemp -d)
server_pids=()

clean_up() {
  local pid
  for pid in "${server_pids[@]}"; do
    if kill "$pid" 2>/dev/null; then wait "$pid" || true; fi
  done
  rm -rf "$temporary_directory"
}
trap clean_up EXIT

install_debian_package() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$1" >/dev/null
}

install_chromium() {
  if command -v chromium-headless-shell >/dev/null; then return; fi
  install_debian_package chromium-headless-shell
}

install_coturn() (
  if command -v turnserver >/dev/null; then return; fi
  # The package starts a server on every interface unless policy-rc.d exits with 101, as it does
  # in Debian's container images.
  policy_path=/usr/sbin/policy-rc.d
  if [ ! -e "$policy_path" ]; then
    trap 'rm "$policy_path"' EXIT
    printf '#!/bin/sh\nexit 101\n' >"$policy_path"
    chmod +x "$policy_path"
  fi
  install_debian_package coturn
)

# Debian packages neither MySQL nor mailpit, and its Redis package starts a system service.
install_services() {
  micromamba create --yes --quiet --prefix "$temporary_directory/tools" --channel conda-forge \
    mysql-server=8.4 mysql-client=8.4 mailpit redis-server
  export PATH="$temporary_directory/tools/bin:$PATH"
}

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

# Repeats the command in the arguments until it succeeds.
wait_until() {
  local deadline=$((SECONDS + 60))
  until "$@" &>/dev/null; do
    if ((SECONDS > deadline)); then
      echo "Command '$*' did not succeed within 60 seconds." >&2
      return 1
    fi
    sleep 0.5
  done
}

check_port() (
  : <>"/dev/tcp/127.0.0.1/$1"
)

run_sql() {
  mysql --no-defaults --user=root --socket="$temporary_directory/mysql.sock" --execute="$1"
}

# Starts MySQL on a free loopback port and exports its address as TEST_DATABASE_URL.
start_mysql() {
  local port
  port=$(find_free_port)
  local options=(--no-defaults --user="$(id -un)" --datadir="$temporary_directory/mysql"
    --log-error-verbosity=1)

  mysqld "${options[@]}" --initialize-insecure
  # The data is temporary, so commits need not wait for the disk.
  mysqld "${options[@]}" --bind-address=127.0.0.1 --port="$port" --mysqlx=OFF \
    --socket="$temporary_directory/mysql.sock" --max-connections=500 \
    --skip-log-bin --innodb-flush-log-at-trx-commit=0 &
  server_pids+=($!)

  wait_until run_sql 'SELECT 1'
  export TEST_DATABASE_URL="mysql+aiomysql://root@127.0.0.1:$port"
}

# Starts coturn on a free loopback port and exports TURN_URLS and TURN_SECRET.
start_coturn() {
  local port secret
  port=$(find_free_port)
  secret=$(python3 -c 'import secrets; print(secrets.token_hex(32))')

  # -n skips the configuration file. Explicit addresses turn off interface discovery.
  turnserver -n --listening-ip=127.0.0.1 --relay-ip=127.0.0.1 --listening-port="$port" \
    --allow-loopback-peers --allowed-peer-ip=127.0.0.1 --denied-peer-ip=0.0.0.0-255.255.255.255 \
    --use-auth-secret --static-auth-secret="$secret" --realm=rimsmith --fingerprint \
    --no-cli --no-tls --no-dtls --no-tcp-relay --no-rfc5780 --relay-threads=1 \
    --userdb="$temporary_directory/coturn.db" --pidfile="$temporary_directory/coturn.pid" \
    --log-file=stdout &>"$temporary_directory/coturn.log" &
  server_pids+=($!)

  if ! wait_until check_port "$port"; then
    cat "$temporary_directory/coturn.log" >&2
    return 1
  fi
  export TURN_URLS="turn:127.0.0.1:$port" TURN_SECRET="$secret"
}
