from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event

import httpx2
import pytest

from rimsmith.core.models import generate_id
from tests.faults.servers import MysqlServer, wait_until
from tests.support.api import read_body

AMOUNT = 100
SENDER_COUNT = 4
PAYMENTS_PER_PHASE = 20


class PaymentStream:
    """Pays order from several threads. Like the app, each retries a payment under the same id."""

    def __init__(self, api, order):
        self.api = api
        self.order = order
        self.acknowledged_ids = []
        self.failures = set()
        self.stop_event = Event()

    @contextmanager
    def run_senders(self):
        """Send payments before, during and after the block."""
        with ThreadPoolExecutor(SENDER_COUNT) as executor:
            futures = [executor.submit(self.send_payments) for _ in range(SENDER_COUNT)]
            try:
                self.wait_for_payments()
                yield
                self.wait_for_payments()
            finally:
                self.stop_event.set()
                for future in futures:
                    future.result()

    def wait_for_payments(self):
        expected_count = len(self.acknowledged_ids) + PAYMENTS_PER_PHASE
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def send_payments(self):
        while not self.stop_event.is_set():
            wait_until(partial(self.send_payment, generate_id()))

    def send_payment(self, payment_id):
        try:
            response = self.api.pay_order(self.order, AMOUNT, id=payment_id)
        except httpx2.TransportError:
            self.failures.add("connection_error")
            return False
        if response.is_server_error:
            self.failures.add(response.status_code)
            return False
        read_body(response)
        self.acknowledged_ids.append(payment_id)
        return True


@pytest.fixture
def stream(owner_api, create_order):
    return PaymentStream(owner_api, create_order(total=10_000_000))


def assert_payments_stored_once(stream, mysql_server):
    stored_ids = mysql_server.list_values(
        f"SELECT id FROM payments WHERE order_id = '{stream.order['id']}'"
    )
    assert sorted(stored_ids) == sorted(stream.acknowledged_ids)
    assert stream.api.fetch_order(stream.order)["paid"] == AMOUNT * len(stored_ids)


def test_acknowledged_payments_exist_once_after_api_is_killed(stream, api_server, mysql_server):
    with stream.run_senders():
        api_server.kill_process()
        api_server.start_process()

    assert stream.failures == {"connection_error"}
    assert_payments_stored_once(stream, mysql_server)


@pytest.mark.parametrize("stop_server", [MysqlServer.terminate_process, MysqlServer.kill_process])
def test_acknowledged_payments_exist_once_after_mysql_restarts(stream, mysql_server, stop_server):
    with stream.run_senders():
        stop_server(mysql_server)
        mysql_server.start_process()

    assert stream.failures == {503}
    assert_payments_stored_once(stream, mysql_server)
