"""Loads every module in tests/fixtures/, so a new fixture module needs no registration."""

from pathlib import Path

import pytest

pytest.register_assert_rewrite("tests.support")

FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures").glob("*.py"))
pytest_plugins = [f"tests.fixtures.{path.stem}" for path in FIXTURE_PATHS]

# Each worker that runs one of these tests would start its own mysqld or seed its own demo.
SINGLE_WORKER_DIRECTORIES = ("dev_entry", "faults")


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    for item in items:
        directory_name = item.path.parent.name
        if directory_name in SINGLE_WORKER_DIRECTORIES:
            item.add_marker(pytest.mark.xdist_group(directory_name))
