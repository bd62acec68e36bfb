import os
import subprocess
from collections import Counter
from pathlib import Path

import pytest

from tests.faults.servers import DATABASE_NAME, SERVER_DIRECTORY, ApiServer, find_program
from tests.support.api import read_body


@pytest.fixture
def source_media(api_environment):
    return Path(api_environment["MEDIA_DIRECTORY"])


@pytest.fixture
def target_media(tmp_path_factory):
    return tmp_path_factory.mktemp("restored_media")


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "nightly backup"


@pytest.fixture
def run_script(tmp_path, backup_directory):
    find_program("mysql")
    find_program("mysqldump")

    def run_command(script_name, server, media_directory):
        option_path = tmp_path / "client.cnf"
        option_path.write_text(f"[client]\nhost=127.0.0.1\nport={server.port}\nuser=root\n")
        environment = {
            "PATH": os.environ["PATH"],
            "MYSQL_OPTION_FILE": option_path,
            "DATABASE_NAME": DATABASE_NAME,
            "MEDIA_DIRECTORY": media_directory,
        }
        command = [SERVER_DIRECTORY.parent / "deploy" / script_name, backup_directory]
        return subprocess.run(command, env=environment, capture_output=True, text=True)

    return run_command


@pytest.fixture
def create_backup(run_script, mysql_server, source_media):
    return lambda: assert_success(run_script("backup.sh", mysql_server, source_media))


def assert_success(result):
    assert result.returncode == 0, result.stderr


def assert_failure(result, expected_message):
    assert result.returncode == 1
    assert expected_message in result.stderr


def read_tables(server):
    return {
        name: (
            server.execute_sql(f"SHOW FULL COLUMNS FROM `{name}`"),
            Counter(server.execute_sql(f"SELECT * FROM `{name}`")),
        )
        for name in server.list_values("SHOW TABLES")
    }


def read_files(directory):
    paths = filter(Path.is_file, directory.rglob("*"))
    return {path.relative_to(directory): path.read_bytes() for path in paths}


def test_restored_server_equals_the_original(
    owner_api,
    create_client,
    create_order,
    api_environment,
    mysql_server,
    run_empty_mysql,
    source_media,
    target_media,
    create_backup,
    run_script,
):
    order = create_order(paid=40_000, clientId=create_client(name="Zoë O'Neil 🛞")["id"])
    photo_url = read_body(owner_api.upload_photo(order))["url"]
    photo_content = owner_api.http_client.get(photo_url).raise_for_status().content
    create_backup()

    with run_empty_mysql() as target_mysql:
        assert_success(run_script("restore.sh", target_mysql, target_media))

        assert read_tables(target_mysql) == read_tables(mysql_server)
        assert read_files(target_media) == read_files(source_media)
        overrides = {"DATABASE_URL": target_mysql.database_url, "MEDIA_DIRECTORY": target_media}
        with ApiServer(api_environment | overrides) as restored_server:
            restored_server.wait_until_ready()
            assert restored_server.create_api(owner_api).fetch_order(order)["paid"] == 40_000
            assert restored_server.http_client.get(photo_url).content == photo_content


def test_restore_refuses_database_with_tables(
    create_backup, run_script, mysql_server, target_media
):
    create_backup()

    result = run_script("restore.sh", mysql_server, target_media)

    assert_failure(result, "DATABASE_NAME=rimsmith is not empty")


def test_restore_refuses_corrupt_backup(
    create_backup, backup_directory, run_script, mysql_server, target_media
):
    create_backup()
    os.truncate(backup_directory / "database.sql.gz", 100)

    result = run_script("restore.sh", mysql_server, target_media)

    assert_failure(result, "does not match its SHA256SUMS")


def test_backup_keeps_an_existing_output_directory(
    create_backup, backup_directory, run_script, mysql_server, source_media
):
    create_backup()

    result = run_script("backup.sh", mysql_server, source_media)

    assert_failure(result, "File exists")
    assert (backup_directory / "SHA256SUMS").exists()


def test_failed_backup_leaves_no_directory(backup_directory, run_script, mysql_server, tmp_path):
    result = run_script("backup.sh", mysql_server, tmp_path / "missing")

    assert_failure(result, "No such file or directory")
    assert not backup_directory.exists()
