"""Which roles and sections may call which operations.

A route names one of these aliases as the type of its `context` parameter. The domain's `select_*`
statement then limits the rows to the caller's scope.
"""

from collections.abc import Collection
from typing import Annotated

from fastapi import params

from rimsmith.access.context import Caller, Context
from rimsmith.access.dependencies import AnyAccount
from rimsmith.access.roles import ALL_ROLES, MANAGER_ROLES, STAFF_ROLES, Role, Section
from rimsmith.core.errors import ForbiddenError


class Grant:
    """Matches a caller who has one of roles and, if sections are given, one of those."""

    def __init__(self, roles: Collection[Role], *sections: Section) -> None:
        self.roles = roles
        self.sections = frozenset(sections)

    def matches_caller(self, caller: Caller) -> bool:
        if caller.role not in self.roles:
            return False
        return not self.sections or not self.sections.isdisjoint(caller.sections)


def require_grant(*grants: Grant) -> params.Depends:
    """Return a dependency that yields the Context when one of grants matches the caller."""

    async def get_context(account_context: AnyAccount) -> Context:
        caller = account_context.identity.caller
        if caller is None:
            raise ForbiddenError("the token belongs to no company")
        if not any(grant.matches_caller(caller) for grant in grants):
            raise ForbiddenError(f"role={caller.role} has no access to this operation")
        return account_context.build_member_context(caller)

    return params.Depends(get_context)


# These sections have forms that pick a client, a service or a technician.
FORM_SECTIONS = (Section.ORDERS, Section.SCHEDULE, Section.STORAGE)

AnyMember = Annotated[Context, require_grant(Grant(ALL_ROLES))]
AnyEmployee = Annotated[Context, require_grant(Grant(STAFF_ROLES))]
AnyClient = Annotated[Context, require_grant(Grant([Role.CLIENT]))]
SettingsEditor = Annotated[Context, require_grant(Grant([Role.OWNER]))]

EmployeeReader = Annotated[
    Context,
    require_grant(Grant(MANAGER_ROLES, *FORM_SECTIONS, Section.MONEY, Section.SALARIES)),
]
PriceListReader = Annotated[Context, require_grant(Grant(ALL_ROLES, *FORM_SECTIONS))]

ClientReader = Annotated[
    Context,
    require_grant(
        Grant(MANAGER_ROLES, *FORM_SECTIONS, Section.CLIENTS, Section.MONEY),
        Grant([Role.TECHNICIAN], Section.CLIENTS),
        Grant([Role.CLIENT]),
    ),
]
ClientCreator = Annotated[
    Context, require_grant(Grant(MANAGER_ROLES, *FORM_SECTIONS, Section.CLIENTS))
]
ClientEditor = Annotated[Context, require_grant(Grant(MANAGER_ROLES, Section.CLIENTS))]
LoyaltyReader = Annotated[Context, require_grant(Grant(ALL_ROLES, Section.LOYALTY))]

OrderReader = Annotated[Context, require_grant(Grant(ALL_ROLES, Section.ORDERS))]
OrderWorker = Annotated[Context, require_grant(Grant(STAFF_ROLES, Section.ORDERS))]
OrderEditor = Annotated[Context, require_grant(Grant(MANAGER_ROLES, Section.ORDERS))]

AppointmentReader = Annotated[Context, require_grant(Grant(ALL_ROLES, Section.SCHEDULE))]
AppointmentEditor = Annotated[
    Context, require_grant(Grant([*MANAGER_ROLES, Role.CLIENT], Section.SCHEDULE))
]

CHAT_GRANT = Grant(ALL_ROLES, Section.CHATS)
ChatUser = Annotated[Context, require_grant(CHAT_GRANT)]
ChatEmployee = Annotated[Context, require_grant(Grant(STAFF_ROLES, Section.CHATS))]

PaymentReceiver = Annotated[
    Context,
    require_grant(Grant(MANAGER_ROLES, Section.ORDERS), Grant(STAFF_ROLES, Section.MONEY)),
]
PaymentCorrector = Annotated[
    Context, require_grant(Grant(MANAGER_ROLES, Section.ORDERS, Section.MONEY))
]
MoneyReader = Annotated[Context, require_grant(Grant(STAFF_ROLES, Section.MONEY))]
MoneyManager = Annotated[Context, require_grant(Grant(MANAGER_ROLES, Section.MONEY))]
StatementReader = Annotated[
    Context,
    require_grant(Grant(MANAGER_ROLES, Section.MONEY), Grant([Role.CLIENT])),
]

SalaryReader = Annotated[Context, require_grant(Grant(STAFF_ROLES, Section.SALARIES))]
SalaryEditor = Annotated[Context, require_grant(Grant([Role.OWNER]))]

StorageReader = Annotated[Context, require_grant(Grant(ALL_ROLES, Section.STORAGE))]
StorageEditor = Annotated[Context, require_grant(Grant(MANAGER_ROLES, Section.STORAGE))]
