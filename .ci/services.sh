# Sourced by .ci/run: installs the system packages and manages a temporary MySQL server.

temporary_directory=$(mktemp -d)
mysql_pid=

clean_up() {
  if [ -n "$mysql_pid" ] && kill "$mysql_pid" 2>/dev/null; then
    wait "$mysql_pid" || true
  fi
  rm -rf "$temporary_directory"
}
trap clean_up EXIT

install_chromium() {
  if command -v chromium-headless-shell >/dev/null; then return; fi
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends \
    chromium-headless-shell >/dev/null
}

# Debian packages neither MySQL nor mailpit.
install_services() {
  micromamba create --yes --quiet --prefix "$temporary_directory/tools" --channel conda-forge \
    mysql-server=8.4 mysql-client=8.4 mailpit
  export PATH="$temporary_directory/tools/bin:$PATH"
}

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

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
  mysql_pid=$!

  local deadline=$((SECONDS + 60))
  until run_sql 'SELECT 1' &>/dev/null; do
    if ((SECONDS > deadline)); then
      echo "MySQL did not accept connections on port $port within 60 seconds." >&2
      return 1
    fi
    sleep 0.5
  done
  export TEST_DATABASE_URL="mysql+aiomysql://root@127.0.0.1:$port"
}
