import pytest
from pydantic import ValidationError

from rimsmith.calls.turn import TurnServer
from rimsmith.settings import TurnSettings

SECRET = "4f1c9a7be2d85306a1f7c3e9b0d26458"
TURN_SERVER = TurnServer(["turn:turn.example.com", "turns:turn.example.com:5349"], SECRET)


def test_credential_is_hmac_of_expiry_and_user_id(clock):
    ice_server = TURN_SERVER.issue_credentials("user-1", clock.get_time())

    assert ice_server.username == "1803913200:user-1"
    assert ice_server.credential == "/os5Q1CY1dSPN2rURCdVBlwPQ4Y="


def test_member_gets_own_credentials(client_api, override_runtime):
    override_runtime(turn_server=TURN_SERVER)

    [ice_server] = client_api.fetch_record("/turn-credentials")["iceServers"]

    assert ice_server["urls"] == ["turn:turn.example.com", "turns:turn.example.com:5349"]
    assert ice_server["username"] == f"1803913200:{client_api.user_id}"


def test_no_ice_servers_without_turn_server(owner_api):
    assert owner_api.fetch_record("/turn-credentials") == {"iceServers": []}


def test_turn_urls_are_comma_separated():
    settings = TurnSettings(
        turn_urls="turn:turn.example.com, turns:turn.example.com:5349", turn_secret=SECRET
    )

    assert settings.create_turn_server() == TURN_SERVER


@pytest.mark.parametrize(
    ("urls", "secret"),
    [
        ("turn:turn.example.com", None),
        (None, SECRET),
        ("turn:turn.example.com", "short"),
        ("turn.example.com", SECRET),
    ],
)
def test_invalid_turn_settings_are_refused(urls, secret):
    with pytest.raises(ValidationError):
        TurnSettings(turn_urls=urls, turn_secret=secret)
