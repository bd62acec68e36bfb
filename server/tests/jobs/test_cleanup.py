from datetime import timedelta

import pytest
from sqlalchemy import select

from rimsmith.auth.models import AuthSession, SignInCode
from rimsmith.core.database import has_rows
from rimsmith.core.rate_limit import RateLimitCounter
from rimsmith.jobs.cleanup import delete_expired_rows
from tests.support.api import ApiClient


@pytest.mark.parametrize(
    ("model", "age", "is_kept"),
    [
        (SignInCode, timedelta(minutes=9), True),
        (SignInCode, timedelta(minutes=10), False),
        (RateLimitCounter, timedelta(hours=23), True),
        (RateLimitCounter, timedelta(hours=24), False),
        (AuthSession, timedelta(days=179), True),
        (AuthSession, timedelta(days=180), False),
    ],
)
def test_rows_are_kept_until_they_expire(account_api, clock, run_async, model, age, is_kept):
    async def check_rows(runtime):
        async with runtime.begin_transaction() as session:
            return await has_rows(session, select(model))

    account_api.create_record("/auth/request", identifier="new@example.com")
    clock.advance_time(age)

    run_async(delete_expired_rows)

    assert run_async(check_rows) == is_kept


def test_session_lasts_as_long_as_its_newest_token(http_client, owner_api, clock, run_async):
    company_id = owner_api.session["company"]["id"]
    clock.advance_time(timedelta(days=100))
    session = owner_api.create_record("/companies/switch", companyId=company_id)
    clock.advance_time(timedelta(days=100))

    run_async(delete_expired_rows)

    assert ApiClient(http_client, session).get("/me").status_code == 200
