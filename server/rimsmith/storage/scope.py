from sqlalchemy import Select, select

from rimsmith.access.context import Caller
from rimsmith.access.roles import Role
from rimsmith.storage.models import StorageItem


def select_storage_items(caller: Caller) -> Select[StorageItem]:
    statement = select(StorageItem).where(StorageItem.company_id == caller.company.id)
    if caller.role == Role.CLIENT:
        return statement.where(StorageItem.client_id == caller.client_id)
    return statement.where(caller.build_branch_condition(StorageItem.branch_id))
