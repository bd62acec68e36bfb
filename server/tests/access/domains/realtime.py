from tests.access.expectation import MEMBERS, Expectation

EXPECTATIONS = [Expectation("createSocketToken", {200: f"{MEMBERS} foreign_owner"})]
