"""A state machine that sends each operation to the API and to LedgerModel, and compares them."""

from collections import Counter

from hypothesis import strategies
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule

from tests.support.api import read_body, read_error
from tests.support.ledger_model import PREPAID, REFUNDED, LedgerModel, OrderModel

STORAGE_FEE = 12_345

amounts = strategies.sampled_from([50_000, 100_000, 250_000]) | strategies.integers(1, 200_000)
indexes = strategies.integers(0, 20)
employee_indexes = strategies.integers(0, 1)
methods = strategies.sampled_from(["cash", "card"])
# A share of the operation's limit, in percent. Above 100 the request must be refused.
percents = strategies.sampled_from([40, 100, 150])

requires_open_order = precondition(lambda machine: machine.model.list_orders("ready"))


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
        self.payments = []
        self.received_amounts = Counter()
        self.held_cash = Counter()
        self.pending_handovers = []

    def build_lines(self, price):
        return [{"serviceId": self.service["id"], "qty": 1, "price": price}]

    def fetch_items(self, path, **query):
        return self.api.fetch_record(path, limit=200, **query)["items"]

    def select_open_order(self, index):
        return select_item(self.model.list_orders("ready"), index)

    def record_amount(self, payment, sign):
        self.received_amounts[payment["method"]] += sign * payment["amount"]
        if payment["method"] == "cash":
            self.held_cash[payment["receivedBy"]] += sign * payment["amount"]

    def send_money(self, path, employee_index, order, **fields):
        api = self.manager_apis[employee_index]
        return api.post(path, **self.references, orderId=order and order.id, **fields)

    @initialize(price=amounts, deposit=amounts)
    def create_order_with_deposit(self, price, deposit):
        self.create_order(price)
        self.create_payment(0, 0, deposit, "cash")

    @rule(price=amounts)
    def create_order(self, price):
        points = self.model.calculate_points_limit(price)
        fields = {"wheelCount": 4, "diameter": 18, "lines": self.build_lines(price)}
        order = self.api.create_record("/orders", **self.references, **fields, pointsUsed=points)
        for stage in ("inRepair", "painting", "qualityCheck", "ready"):
            order = read_body(self.api.change_stage(order, to=stage))
        self.model.orders.append(OrderModel(order["id"], price, points))

    @requires_open_order
    @rule(index=indexes, price=amounts, discount=strategies.integers(0, 30_000), percent=percents)
    def edit_order(self, index, price, discount, percent):
        order = self.select_open_order(index)
        limit = self.model.calculate_points_limit(price, discount, order.points_used)
        points = limit * percent // 100
        response = self.api.edit_order(
            vars(order), lines=self.build_lines(price), discount=discount, pointsUsed=points
        )
        if points > limit:
            assert read_error(response) == (409, "points_limit")
            return
        order.version = read_body(response)["version"]
        order.price, order.discount, order.points_used = price, discount, points

    @requires_open_order
    @rule(index=indexes)
    def issue_order(self, index):
        order = self.select_open_order(index)
        read_body(self.api.change_stage(vars(order), to="issued", allowDebt=True))
        order.stage = "issued"
        self.model.add_charge(order.id, order.total)

    @requires_open_order
    @rule(index=indexes)
    def cancel_order(self, index):
        order = self.select_open_order(index)
        read_body(self.api.change_stage(vars(order), to="cancelled"))
        order.stage = "cancelled"
        self.model.settle_charges()

    @rule(index=indexes, employee_index=employee_indexes, amount=amounts, method=methods)
    def create_payment(self, index, employee_index, amount, method):
        order = select_item([*self.model.orders, None], index)
        response = self.send_money("/payments", employee_index, order, amount=amount, method=method)
        payment = read_body(response)
        self.payments.append(payment)
        self.record_amount(payment, 1)
        self.model.add_payment(payment["id"], order.id if order else PREPAID, amount)

    @rule(index=indexes, employee_index=employee_indexes, percent=percents, method=methods)
    def create_refund(self, index, employee_index, percent, method):
        order = select_item([*self.model.list_orders("ready"), None], index)
        account = order.id if order else PREPAID
        limit = self.model.sum_account(account)
        amount = max(1, limit * percent // 100)
        response = self.send_money(
            "/refunds", employee_index, order, amount=amount, method=method, reason="Client request"
        )
        if amount > limit:
            assert read_error(response) == (409, "refund_limit")
            return
        self.record_amount(read_body(response), -1)
        self.model.transfer_money(account, REFUNDED, amount)

    @precondition(lambda machine: machine.payments)
    @rule(index=indexes)
    def void_payment(self, index):
        payment = select_item(self.payments, index)
        response = self.api.void_payment(payment)
        if self.model.payments[payment["id"]][REFUNDED]:
            assert read_error(response) == (409, "payment_refunded")
            return
        self.payments.remove(payment)
        self.record_amount(read_body(response), -1)
        self.model.void_payment(payment["id"])

    @precondition(lambda machine: machine.model.sum_account(PREPAID))
    @rule(index=indexes, percent=percents, price=amounts)
    def apply_prepayment(self, index, percent, price):
        if not self.model.list_orders("ready"):
            self.create_order(price)
        order = self.select_open_order(index)
        limit = min(self.model.sum_account(PREPAID), order.total - self.model.sum_account(order.id))
        amount = max(1, limit * percent // 100)
        response = self.api.apply_prepayment(vars(order), amount=amount)
        if amount > limit:
            assert read_error(response) == (409, "prepayment_limit")
            return
        read_body(response)
        self.model.transfer_money(PREPAID, order.id, amount)

    @rule()
    def release_storage_item(self):
        storage_item = self.api.charge_storage_month(**self.references)
        self.model.add_charge(storage_item["id"], STORAGE_FEE)

    @rule(employee_index=employee_indexes)
    def create_handover(self, employee_index):
        api = self.manager_apis[employee_index]
        response = api.post("/handovers")
        if self.held_cash[api.user_id] <= 0:
            assert read_error(response) == (409, "no_cash")
            return
        handover = read_body(response)
        assert handover["amount"] == self.held_cash.pop(api.user_id)
        self.pending_handovers.append(handover)

    @precondition(lambda machine: machine.pending_handovers)
    @rule(percent=percents)
    def confirm_handover(self, percent):
        handover = self.pending_handovers.pop(0)
        counted_amount = handover["amount"] * percent // 100
        path = f"/handovers/{handover['id']}/confirm"
        read_body(self.api.post(path, countedAmount=counted_amount, note="Counted twice"))
        self.held_cash[handover["employeeId"]] += handover["amount"] - counted_amount

    @precondition(lambda machine: machine.pending_handovers)
    @rule()
    def reject_handover(self):
        handover = self.pending_handovers.pop()
        read_body(self.api.post(f"/handovers/{handover['id']}/reject", note="Not received"))
        self.held_cash[handover["employeeId"]] += handover["amount"]

    @invariant()
    def check_orders(self):
        orders = self.fetch_items("/orders", branchId=self.branch_id)
        assert {order["id"]: (order["total"], order["paid"]) for order in orders} == {
            order.id: (order.total, self.model.sum_account(order.id)) for order in self.model.orders
        }

    @invariant()
    def check_balance(self):
        model = self.model
        reserved_amount = sum(model.sum_account(order.id) for order in model.list_orders("ready"))
        unreserved_amount = self.received_amounts.total() - reserved_amount
        expected_balance = sum(model.charges.values()) - unreserved_amount

        entries = self.fetch_items(f"/clients/{self.client['id']}/statement")
        assert self.api.fetch_client(self.client)["balance"] == expected_balance
        assert (entries[0]["balance"] if entries else 0) == expected_balance
        assert sum(entry["amount"] for entry in entries) == expected_balance

    @invariant()
    def check_points(self):
        expected_points = self.model.calculate_points()
        entries = self.fetch_items("/loyalty-entries", clientId=self.client["id"])
        assert self.api.fetch_client(self.client)["loyaltyPoints"] == expected_points
        assert sum(entry["points"] for entry in entries) == expected_points

    @invariant()
    def check_cash(self):
        balances = self.fetch_items("/cash-balances", branchId=self.branch_id)
        handovers = self.fetch_items("/handovers", branchId=self.branch_id, status="confirmed")
        held_cash = Counter({balance["employeeId"]: balance["amount"] for balance in balances})
        pending_amount = sum(balance["pendingAmount"] for balance in balances)
        counted_amount = sum(handover["countedAmount"] for handover in handovers)
        assert held_cash == self.held_cash
        assert held_cash.total() + pending_amount + counted_amount == self.received_amounts["cash"]
