"""The expectations of the modules in domains/, and the sections that they assume."""

from importlib import import_module
from pathlib import Path

from rimsmith.access.roles import GRANTABLE_SECTIONS

CONFIGURABLE_ROLES = ("manager", "technician", "client")
ALL_SECTIONS = tuple(section.value for section in GRANTABLE_SECTIONS)

EXPECTATIONS_BY_DOMAIN = {
    path.stem: import_module(f"tests.access.domains.{path.stem}").EXPECTATIONS
    for path in sorted((Path(__file__).parent / "domains").glob("*.py"))
}
