#!/usr/bin/env bash
# Backs up the database and the media into a new directory, while the API keeps running.
#   MYSQL_OPTION_FILE  A file whose [client] section has host, port, user and password
#   DATABASE_NAME      The database of DATABASE_URL
#   MEDIA_DIRECTORY    As for the API
set -euo pipefail
umask 077

output_directory=${1:?Usage: backup.sh OUTPUT_DIRECTORY}
: "${MYSQL_OPTION_FILE:?}" "${DATABASE_NAME:?}" "${MEDIA_DIRECTORY:?}"

copy_media() {
  cp --archive --update "$MEDIA_DIRECTORY/." "$output_directory/media"
}

mkdir "$output_directory"
trap 'rm -rf "$output_directory"' EXIT

# The first copy keeps files that are deleted during the dump; the second adds newer uploads.
copy_media
mysqldump --defaults-file="$MYSQL_OPTION_FILE" --single-transaction --no-tablespaces --hex-blob \
  --set-gtid-purged=OFF --default-character-set=utf8mb4 "$DATABASE_NAME" |
  gzip >"$output_directory/database.sql.gz"
copy_media

(cd "$output_directory" && find database.sql.gz media -type f -exec sha256sum {} + >SHA256SUMS)
trap - EXIT
