#!/usr/bin/env bash
# Restores a directory that backup.sh wrote, and takes the same variables. The database and
# MEDIA_DIRECTORY must exist and be empty. Run it as root or the API's user, with the API stopped.
set -euo pipefail

backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}
: "${MYSQL_OPTION_FILE:?}" "${DATABASE_NAME:?}" "${MEDIA_DIRECTORY:?}"

run_mysql() {
  mysql --defaults-file="$MYSQL_OPTION_FILE" --default-character-set=utf8mb4 "$@" "$DATABASE_NAME"
}

exit_with_error() {
  echo "$1" >&2
  exit 1
}

(cd "$backup_directory" && sha256sum --check --quiet SHA256SUMS) ||
  exit_with_error "BACKUP_DIRECTORY=$backup_directory does not match its SHA256SUMS"

table_names=$(run_mysql --execute='SHOW TABLES')
[ -z "$table_names" ] || exit_with_error "DATABASE_NAME=$DATABASE_NAME is not empty"

media_entries=$(ls -A "$MEDIA_DIRECTORY")
[ -z "$media_entries" ] || exit_with_error "MEDIA_DIRECTORY=$MEDIA_DIRECTORY is not empty"

cp --archive "$backup_directory/media/." "$MEDIA_DIRECTORY"
gunzip --stdout "$backup_directory/database.sql.gz" | run_mysql
