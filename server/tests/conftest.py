"""Loads every module in tests/fixtures/, so a new fixture module needs no registration."""

from pathlib import Path

import pytest

pytest.register_assert_rewrite("tests.support")

FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures").glob("*.py"))
pytest_plugins = [f"tests.fixtures.{path.stem}" for path in FIXTURE_PATHS]
