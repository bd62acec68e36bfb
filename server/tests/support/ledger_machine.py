"""A state machine that sends each operation to the API and to LedgerModel, and compares them."""

from collections import Counter
from dataclasses import dataclass

from hypothesis import note, strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule

from tests.support.api import read_body, read_error
from tests.support.ledger_model import PREPAID, REFUNDED, LedgerModel, OrderModel

STORAGE_FEE = 12_345
CANDIDATE_COUNT = 5


@dataclass(frozen=True)
class Step:
    """The random inputs of one operation."""

    index: int
    employee_index: int
    amount: int
    discount: int
    method: str
    # A share of the operation's limit. Above 100 the request must be refused.
    percent: int


steps = strategies.builds(
    Step,
    index=strategies.integers(0, 20),
    employee_index=strategies.integers(0, 1),
    amount=strategies.sampled_from([50_000, 100_000, 250_000]) | strategies.integers(1, 200_000),
    discount=strategies.integers(0, 30_000),
    method=strategies.sampled_from(["cash", "cash", "card"]),
    percent=strategies.sampled_from([40, 100, 150]),
)


def select_item(items, index):
    return items[index % len(items)]


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, owner_api, manager_apis, branch, client, service):
        super().__init__()
        self.api = owner_api
        self.manager_apis = manager_apis
        self.branch_id = branch["id"]
        self.client = client
        self.service = service
        self.references = {"branchId": branch["id"], "clientId": client["id"]}
        self.model = LedgerModel()
        self.run_counts = Counter()
        self.payments = []
        self.received_amounts = Counter()
        self.held_cash = Counter()
        self.counted_cash = 0
        self.pending_handovers = []

    def build_lines(self, price):
        return [{"serviceId": self.service["id"], "qty": 1, "price": price}]

    def fetch_items(self, path, **query):
        return self.api.fetch_record(path, limit=200, **query)["items"]

    def select_open_order(self, index):
        return select_item(self.model.list_orders("ready"), index)

    def list_refundable_orders(self):
        """Return the open orders that have a deposit, and None if the client has a prepayment."""
        model = self.model
        orders = [order for order in model.list_orders("ready") if model.sum_account(order.id)]
        return [*orders, None] if model.sum_account(PREPAID) else orders

    def record_amount(self, payment, sign):
        self.received_amounts[payment["method"]] += sign * payment["amount"]
        if payment["method"] == "cash":
            self.held_cash[payment["receivedBy"]] += sign * payment["amount"]

    def send_money(self, path, step, order, **fields):
        body = {**self.references, "orderId": order and order.id, "method": step.method}
        return self.manager_apis[step.employee_index].post(path, **body, **fields)

    def list_operations(self):
        """Return the operations that apply to the current state, least used first."""
        operations = [self.create_payment, self.create_order, self.release_storage_item]
        if self.payments:
            operations += [self.create_handover, self.void_payment]
        if self.list_refundable_orders():
            operations.append(self.create_refund)
        if self.model.list_orders("ready"):
            operations += [self.edit_order, self.issue_order, self.cancel_order]
        if self.model.list_orders("ready") and self.model.sum_account(PREPAID):
            operations.append(self.apply_prepayment)
        if self.pending_handovers:
            operations += [self.confirm_handover, self.reject_handover]
        weights = {self.create_payment: 4, self.create_order: 3, self.issue_order: 2}
        return sorted(operations, key=lambda item: self.run_counts[item] / weights.get(item, 1))

    # With a rule for each operation, Hypothesis enables only a few of them in each example, and
    # the examples that fit into a test run would never combine most of them.
    @rule(operation_index=strategies.integers(0, CANDIDATE_COUNT - 1), step=steps)
    def run_operation(self, operation_index, step):
        operation = select_item(self.list_operations(), operation_index)
        note(f"# {operation.__name__}")
        self.run_counts[operation] += 1
        operation(step)

    def create_order(self, step):
        points = self.model.calculate_points_limit(step.amount)
        fields = {"wheelCount": 4, "diameter": 18, "lines": self.build_lines(step.amount)}
        order = self.api.create_record("/orders", **self.references, **fields, pointsUsed=points)
        for stage in ("inRepair", "painting", "qualityCheck", "ready"):
            order = read_body(self.api.change_stage(order, to=stage))
        self.model.orders.append(OrderModel(order["id"], step.amount, points))

    def edit_order(self, step):
        order = self.select_open_order(step.index)
        limit = self.model.calculate_points_limit(step.amount, step.discount, order.points_used)
        points = limit * step.percent // 100
        response = self.api.edit_order(
            vars(order),
            lines=self.build_lines(step.amount),
            discount=step.discount,
            pointsUsed=points,
        )
        if points > limit:
            assert read_error(response) == (409, "points_limit")
            return
        order.version = read_body(response)["version"]
        order.price, order.discount, order.points_used = step.amount, step.discount, points

    def issue_order(self, step):
        order = self.select_open_order(step.index)
        read_body(self.api.change_stage(vars(order), to="issued", allowDebt=True))
        order.stage = "issued"
        self.model.add_charge(order.id, order.total)

    def cancel_order(self, step):
        order = self.select_open_order(step.index)
        read_body(self.api.change_stage(vars(order), to="cancelled"))
        order.stage = "cancelled"
        self.model.settle_charges()

    def create_payment(self, step):
        order = select_item([*self.model.orders, None], step.index)
        response = self.send_money("/payments", step, order, amount=step.amount)
        payment = read_body(response)
        self.payments.append(payment)
        self.record_amount(payment, 1)
        self.model.add_payment(payment["id"], order.id if order else PREPAID, step.amount)

    def create_refund(self, step):
        order = select_item(self.list_refundable_orders(), step.index)
        account = order.id if order else PREPAID
        limit = self.model.sum_account(account)
        amount = max(1, limit * step.percent // 100)
        response = self.send_money("/refunds", step, order, amount=amount, reason="Client request")
        if amount > limit:
            assert read_error(response) == (409, "refund_limit")
            return
        self.record_amount(read_body(response), -1)
        self.model.transfer_money(account, REFUNDED, amount)

    def void_payment(self, step):
        payment = select_item(self.payments, step.index)
        response = self.api.void_payment(payment)
        if self.model.payments[payment["id"]][REFUNDED]:
            assert read_error(response) == (409, "payment_refunded")
            return
        self.payments.remove(payment)
        self.record_amount(read_body(response), -1)
        self.model.void_payment(payment["id"])

    def apply_prepayment(self, step):
        order = self.select_open_order(step.index)
        limit = min(self.model.sum_account(PREPAID), order.total - self.model.sum_account(order.id))
        amount = max(1, limit * step.percent // 100)
        response = self.api.apply_prepayment(vars(order), amount=amount)
        if amount > limit:
            assert read_error(response) == (409, "prepayment_limit")
            return
        read_body(response)
        self.model.transfer_money(PREPAID, order.id, amount)

    def release_storage_item(self, step):
        storage_item = self.api.charge_storage_month(**self.references)
        self.model.add_charge(storage_item["id"], STORAGE_FEE)

    def create_handover(self, step):
        api = self.manager_apis[step.employee_index]
        response = api.post("/handovers")
        if self.held_cash[api.user_id] <= 0:
            assert read_error(response) == (409, "no_cash")
            return
        handover = read_body(response)
        assert handover["amount"] == self.held_cash.pop(api.user_id)
        self.pending_handovers.append(handover)

    def confirm_handover(self, step):
        handover = self.pending_handovers.pop(step.index % len(self.pending_handovers))
        counted_amount = handover["amount"] * step.percent // 100
        path = f"/handovers/{handover['id']}/confirm"
        response = self.api.post(path, countedAmount=counted_amount, note="Counted twice")
        self.counted_cash += read_body(response)["countedAmount"]
        self.held_cash[handover["employeeId"]] += handover["amount"] - counted_amount

    def reject_handover(self, step):
        handover = self.pending_handovers.pop(step.index % len(self.pending_handovers))
        read_body(self.api.post(f"/handovers/{handover['id']}/reject", note="Not received"))
        self.held_cash[handover["employeeId"]] += handover["amount"]

    @invariant()
    def check_orders(self):
        orders = self.fetch_items("/orders", branchId=self.branch_id)
        assert {order["id"]: (order["total"], order["paid"]) for order in orders} == {
            order.id: (order.total, self.model.sum_account(order.id)) for order in self.model.orders
        }

    @invariant()
    def check_client(self):
        client = self.api.fetch_client(self.client)
        self.check_balance(client["balance"])
        self.check_points(client["loyaltyPoints"])

    def check_balance(self, balance):
        model = self.model
        reserved_amount = sum(model.sum_account(order.id) for order in model.list_orders("ready"))
        unreserved_amount = self.received_amounts.total() - reserved_amount
        expected_balance = sum(model.charges.values()) - unreserved_amount

        entries = self.fetch_items(f"/clients/{self.client['id']}/statement")
        assert balance == expected_balance
        assert (entries[0]["balance"] if entries else 0) == expected_balance
        assert sum(entry["amount"] for entry in entries) == expected_balance

    def check_points(self, points):
        expected_points = self.model.calculate_points()
        entries = self.fetch_items("/loyalty-entries", clientId=self.client["id"])
        assert points == expected_points
        assert sum(entry["points"] for entry in entries) == expected_points

    @invariant()
    def check_cash(self):
        balances = self.fetch_items("/cash-balances", branchId=self.branch_id)
        held_cash = Counter({balance["employeeId"]: balance["amount"] for balance in balances})
        pending_amount = sum(balance["pendingAmount"] for balance in balances)
        total_cash = held_cash.total() + pending_amount + self.counted_cash
        assert held_cash == self.held_cash
        assert total_cash == self.received_amounts["cash"]
