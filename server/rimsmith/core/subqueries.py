"""Subquery forms that keep the enclosing statement's table as the driving table."""

from typing import Any

from sqlalchemy import ColumnElement, Select


def build_exists_filter(correlated_ids: Select[Any]) -> ColumnElement[bool]:
    """Return `EXISTS correlated_ids` in a form that is checked for each row of the outer table.

    MySQL would turn EXISTS into a join, and might then start from the subquery's table.
    """
    return correlated_ids.limit(1).scalar_subquery().is_not(None)
