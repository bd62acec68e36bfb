import pytest

from rimsmith.core.database import create_database_engine
from tests.support.api import read_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_succeeds_when_database_answers(http_client, method):
    assert http_client.request(method, "/health").status_code == 200


def test_health_fails_when_database_is_unreachable(anonymous_api, override_runtime, closed_port):
    override_runtime(
        engine=create_database_engine(f"mysql+aiomysql://test@127.0.0.1:{closed_port}/test")
    )

    assert read_error(anonymous_api.get("/health")) == (503, "unavailable")
