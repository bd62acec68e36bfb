from dataclasses import dataclass

from rimsmith.access.roles import Role


@dataclass(frozen=True)
class DemoMember:
    role: Role
    name: str
    identifier: str


OWNER = DemoMember(Role.OWNER, "Olivia Hart", "olivia@example.com")
ANNA = DemoMember(Role.MANAGER, "Anna Sorel", "anna@example.com")
MAX = DemoMember(Role.MANAGER, "Max Keller", "max@example.com")
LENA = DemoMember(Role.MANAGER, "Lena Park", "lena@example.com")
TOM = DemoMember(Role.TECHNICIAN, "Tom Becker", "tom@example.com")
IVAN = DemoMember(Role.TECHNICIAN, "Ivan Petrov", "ivan@example.com")
MARTA = DemoMember(Role.CLIENT, "Marta Novak", "marta@example.com")

DEMO_LOGINS = (OWNER, ANNA, TOM, MARTA)
