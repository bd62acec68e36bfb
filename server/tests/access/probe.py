"""Sends one request as many callers, each against the same database state."""

from dataclasses import dataclass
from inspect import signature
from unittest.mock import patch

from rimsmith.core.database import get_session
from rimsmith.core.runtime import RuntimeDependency
from tests.access.expectation import CALLER_FIXTURES, HIDDEN, VISIBLE
from tests.access.operations import build_request


async def get_rollback_session(runtime: RuntimeDependency):
    async with runtime.begin_transaction() as session:
        savepoint = await session.begin_nested()
        yield session
        # Constraint violations must surface as they would at commit.
        await session.flush()
        # The rollback would expire entities that callbacks read before the commit.
        session.expunge_all()
        await savepoint.rollback()


def send_with_rollback(api, headers=None, **request_arguments):
    overrides = api.http_client.app.dependency_overrides
    with patch.dict(overrides, {get_session: get_rollback_session}):
        return api.http_client.request(**request_arguments, headers=api.headers | (headers or {}))


def call_with_fixtures(get_fixture, function):
    return function(*map(get_fixture, signature(function).parameters))


@dataclass(frozen=True)
class Probe:
    apis_by_caller: dict
    request_arguments: dict
    marker: str | None

    def fetch_outcome(self, caller):
        response = send_with_rollback(self.apis_by_caller[caller], **self.request_arguments)
        if self.marker is None or not response.is_success:
            return response.status_code
        return VISIBLE if self.marker in response.text else HIDDEN


def build_probe(get_fixture, expectation, variant=None):
    """Create the records that the request names, and return its Probe."""
    values = call_with_fixtures(get_fixture, expectation.parameters)
    if variant:
        values = values | call_with_fixtures(get_fixture, variant.parameters)
    get_marker = (variant or expectation).marker
    return Probe(
        {caller: get_fixture(name) for caller, name in CALLER_FIXTURES.items()},
        build_request(expectation.operation_id, values),
        call_with_fixtures(get_fixture, get_marker) if get_marker else None,
    )
