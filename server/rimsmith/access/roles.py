"""Roles, sections and the default access matrix."""

from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    TECHNICIAN = "technician"
    CLIENT = "client"


class Section(StrEnum):
    ORDERS = "orders"
    SCHEDULE = "schedule"
    CHATS = "chats"
    MONEY = "money"
    SALARIES = "salaries"
    STORAGE = "storage"
    CLIENTS = "clients"
    LOYALTY = "loyalty"
    SETTINGS = "settings"


MANAGER_ROLES = (Role.OWNER, Role.MANAGER)
STAFF_ROLES = (*MANAGER_ROLES, Role.TECHNICIAN)
ALL_ROLES = tuple(Role)
GRANTABLE_SECTIONS = tuple(section for section in Section if section != Section.SETTINGS)

DEFAULT_SECTION_ACCESS = {
    Role.OWNER: list(Section),
    Role.MANAGER: list(GRANTABLE_SECTIONS),
    Role.TECHNICIAN: [Section.ORDERS, Section.CHATS, Section.SALARIES],
    Role.CLIENT: [
        Section.ORDERS,
        Section.SCHEDULE,
        Section.CHATS,
        Section.STORAGE,
        Section.LOYALTY,
    ],
}
