"""An in-memory model of one client's money and points. It shares no code with the server."""

from collections import Counter
from dataclasses import dataclass

EARN_PERCENT = 5
REDEEM_PERCENT = 20
POINT_VALUE = 100

# Money is in one of these two accounts, or in that of an order or storage fee, keyed by its id.
PREPAID = "prepaid"
REFUNDED = "refunded"


@dataclass
class OrderModel:
    id: str
    price: int
    points_used: int
    discount: int = 0
    stage: str = "ready"
    version: int = 1

    @property
    def total(self):
        return max(0, self.price - self.discount - self.points_used * POINT_VALUE)


class LedgerModel:
    def __init__(self):
        self.orders = []
        # Payment id -> amounts by account, oldest payment first, without voided payments.
        self.payments = {}
        # Id of an issued order or released storage item -> its total, oldest first.
        self.charges = {}

    def list_orders(self, stage):
        return [order for order in self.orders if order.stage == stage]

    def sum_account(self, account):
        return sum(amounts[account] for amounts in self.payments.values())

    def calculate_points(self):
        earned_points = sum(
            self.sum_account(order.id) * EARN_PERCENT // (100 * POINT_VALUE)
            for order in self.list_orders("issued")
        )
        spent_points = sum(order.points_used for order in self.orders if order.stage != "cancelled")
        return earned_points - spent_points

    def calculate_points_limit(self, price, discount=0, held_points=0):
        return min(
            price * REDEEM_PERCENT // (100 * POINT_VALUE),
            max(0, price - discount) // POINT_VALUE,
            max(0, self.calculate_points()) + held_points,
        )

    def transfer_money(self, source, target, max_amount):
        """Money is spent oldest first, and released or refunded newest first."""
        payments = list(self.payments.values())
        if target in (PREPAID, REFUNDED):
            payments.reverse()
        for amounts in payments:
            amount = max(0, min(amounts[source], max_amount))
            amounts[source] -= amount
            amounts[target] += amount
            max_amount -= amount

    def settle_charges(self):
        for order in self.list_orders("cancelled"):
            self.transfer_money(order.id, PREPAID, self.sum_account(order.id))
        for account, total in self.charges.items():
            self.transfer_money(account, PREPAID, self.sum_account(account) - total)
        for account, total in self.charges.items():
            self.transfer_money(PREPAID, account, total - self.sum_account(account))

    def add_payment(self, payment_id, account, amount):
        self.payments[payment_id] = Counter({account: amount})
        self.settle_charges()

    def void_payment(self, payment_id):
        del self.payments[payment_id]
        self.settle_charges()

    def add_charge(self, account, total):
        self.charges[account] = total
        self.settle_charges()
