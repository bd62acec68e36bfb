from contextlib import suppress
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from rimsmith.core.errors import NotFoundError
from rimsmith.core.locks import Lock
from rimsmith.core.transactions import run_after_commit, run_after_rollback
from rimsmith.invites.joining import InvalidJoinCodeError
from tests.support.api import UNKNOWN_ID


@pytest.fixture
def run_transaction(run_async):
    """Insert one row with the given callbacks registered, then raise error if there is one."""

    def run_with_callbacks(on_commit=(), on_rollback=(), error=None):
        async def insert_row(runtime):
            async with runtime.begin_transaction() as session:
                session.add(Lock(entity_id=UNKNOWN_ID))
                for callback in on_commit:
                    run_after_commit(session, callback)
                for callback in on_rollback:
                    run_after_rollback(session, callback)
                if error:
                    raise error

        with suppress(NotFoundError):
            run_async(insert_row)

    return run_with_callbacks


@pytest.mark.parametrize(
    ("error", "expected_counts"),
    [
        pytest.param(None, (1, 0), id="success"),
        pytest.param(NotFoundError("missing"), (0, 1), id="failure"),
        pytest.param(InvalidJoinCodeError(), (1, 0), id="failure_that_commits"),
    ],
)
def test_outcome_selects_callbacks(run_transaction, error, expected_counts):
    on_commit, on_rollback = AsyncMock(), AsyncMock()

    run_transaction([on_commit], [on_rollback], error)

    assert (on_commit.await_count, on_rollback.await_count) == expected_counts


def test_callback_sees_committed_rows(http_client, run_transaction):
    entity_ids = []

    async def read_rows():
        async with http_client.app.state.runtime.begin_transaction() as session:
            entity_ids.extend(await session.scalars(select(Lock.entity_id)))

    run_transaction([read_rows])

    assert entity_ids == [UNKNOWN_ID]


def test_failing_callback_is_logged_and_next_one_runs(run_transaction, caplog):
    next_callback = AsyncMock()

    run_transaction([AsyncMock(side_effect=OSError("publish failed")), next_callback])

    assert "publish failed" in caplog.text
    assert next_callback.await_count == 1
