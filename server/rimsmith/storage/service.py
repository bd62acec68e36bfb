from datetime import date

from rimsmith.access.context import Context
from rimsmith.branches.service import get_branch
from rimsmith.clients.models import Client
from rimsmith.clients.service import lock_client, lock_client_of
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import InvalidInputError, RuleViolationError
from rimsmith.core.time_zones import convert_to_local
from rimsmith.orders.models import Order
from rimsmith.orders.scope import select_orders
from rimsmith.payments.ledger import settle_debts
from rimsmith.payments.models import BalanceEntry, BalanceEntryKind
from rimsmith.realtime.changes import publish_storage_change
from rimsmith.storage.fees import count_billed_months
from rimsmith.storage.models import StorageItem, StorageStatus
from rimsmith.storage.schemas import StorageItemCreate, StorageItemUpdate
from rimsmith.storage.scope import select_storage_items


class StorageItemReleasedError(RuleViolationError):
    code = "storage_item_released"


class StorageFeeChangedError(RuleViolationError):
    code = "storage_fee_changed"


async def get_branch_date(context: Context, branch_id: str) -> date:
    branch = await get_branch(context, branch_id)
    return convert_to_local(context.now, branch.time_zone).date()


def validate_check_in_date(checked_in: date, today: date) -> None:
    if checked_in > today:
        raise InvalidInputError(
            f"checkedIn={checked_in} is after today={today}", fields={"checkedIn": "future_date"}
        )


async def lock_storage_item(context: Context, storage_item_id: str) -> tuple[StorageItem, Client]:
    item = await get_by_id(context.session, select_storage_items(context.caller), storage_item_id)
    return item, await lock_client_of(context, item)


async def create_storage_item(context: Context, request: StorageItemCreate) -> StorageItem:
    session, caller = context.session, context.caller
    client = await lock_client(context, request.client_id)
    stored_item = await find_by_id(session, select_storage_items(caller), request.id)
    if stored_item:
        return stored_item

    today = await get_branch_date(context, request.branch_id)
    checked_in = request.checked_in or today
    validate_check_in_date(checked_in, today)
    if request.order_id:
        client_orders = select_orders(caller).where(Order.client_id == client.id)
        await get_by_id(session, client_orders, request.order_id)

    client.last_activity_at = context.now
    item = StorageItem(
        **request.model_dump(exclude={"checked_in"}),
        company_id=caller.company.id,
        checked_in=checked_in,
        monthly_fee=caller.company.storage_fee_per_month,
        status_changed_at=context.now,
    )
    publish_storage_change(context, item)
    return await insert_entity(session, item)


async def update_storage_item(
    context: Context, storage_item_id: str, request: StorageItemUpdate
) -> None:
    item, _ = await lock_storage_item(context, storage_item_id)
    if item.status == StorageStatus.RELEASED:
        raise StorageItemReleasedError(f"storage_item_id={item.id} is released and read-only")
    if request.checked_in:
        validate_check_in_date(request.checked_in, await get_branch_date(context, item.branch_id))
    item.apply_changes(request.get_changes())
    publish_storage_change(context, item)


async def release_storage_item(
    context: Context, storage_item_id: str, expected_fee: int | None = None
) -> None:
    """Release the set and charge its fee to the client. Repeating it changes nothing."""
    item, client = await lock_storage_item(context, storage_item_id)
    if item.status == StorageStatus.RELEASED:
        return

    today = await get_branch_date(context, item.branch_id)
    fee = item.monthly_fee * count_billed_months(item.checked_in, today)
    if expected_fee is not None and expected_fee != fee:
        raise StorageFeeChangedError(
            f"storage_item_id={item.id} has fee={fee}; expectedFee={expected_fee}",
            details={"fee": fee},
        )

    item.status = StorageStatus.RELEASED
    item.status_changed_at = context.now
    item.released_at = today
    item.charged_fee = fee
    cause = BalanceEntry(kind=BalanceEntryKind.STORAGE_FEE, storage_item_id=item.id)
    await settle_debts(context, client, cause)
    publish_storage_change(context, item)
