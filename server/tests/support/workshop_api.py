"""The requests that tests of every domain need."""

from tests.support.api import ApiClient
from tests.support.images import build_image


def build_payment_body(order, amount, **fields):
    return {
        "branchId": order["branchId"],
        "clientId": order["clientId"],
        "orderId": order["id"],
        "amount": amount,
        "method": "cash",
        **fields,
    }


class WorkshopApi(ApiClient):
    """Writes return the response; fetch_* methods return the current record."""

    def fetch_order(self, order):
        return self.fetch_record(f"/orders/{order['id']}")

    def fetch_client(self, client):
        return self.fetch_record(f"/clients/{client['id']}")

    def fetch_chat(self, chat):
        return self.fetch_record(f"/chats/{chat['id']}")

    def fetch_unread_count(self):
        return self.fetch_record("/chat-unread-count")["count"]

    def join_company(self, code, name="Tom"):
        return self.post("/companies/join", code=code, name=name)

    def edit_employee(self, member_api, **changes):
        return self.patch(f"/users/{member_api.user_id}", **changes)

    def edit_order(self, order, **changes):
        return self.patch(f"/orders/{order['id']}", **{"version": order["version"], **changes})

    def change_stage(self, order, to, **fields):
        body = {"from": order["stage"], "to": to, **fields}
        return self.post(f"/orders/{order['id']}/stage-events", **body)

    def pay_order(self, order, amount, **fields):
        return self.post("/payments", **build_payment_body(order, amount, **fields))

    def refund_order(self, order, amount, reason="Client request", **fields):
        return self.post("/refunds", **build_payment_body(order, amount, reason=reason, **fields))

    def void_payment(self, payment, reason="Entered by mistake"):
        return self.post(f"/payments/{payment['id']}/void", reason=reason)

    def apply_prepayment(self, order, **fields):
        return self.post(f"/orders/{order['id']}/prepayments", **fields)

    def charge_storage_month(self, **references):
        """Check in a set two weeks before the clock's start, release it, and return it."""
        fields = {"description": "Tires", "count": 4, "location": "A-1", "checkedIn": "2027-02-15"}
        storage_item = self.create_record("/storage-items", **references, **fields)
        return self.create_record(f"/storage-items/{storage_item['id']}/release")

    def upload_photo(self, order, content=None, **fields):
        content = build_image() if content is None else content
        return self.http_client.post(
            f"/orders/{order['id']}/photos",
            data={"kind": "before", **fields},
            files={"file": ("photo.jpg", content, "image/jpeg")},
            headers=self.headers,
        )

    def delete_photo(self, photo):
        return self.delete(f"/photos/{photo['id']}")
