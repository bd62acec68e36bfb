from dataclasses import dataclass, field
from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.timeline import Timeline
from rimsmith.access.context import Caller, Context
from rimsmith.core.runtime import Runtime
from rimsmith.orders.models import Order


@dataclass
class DemoState:
    """What the demo modules share. Keys are names; vehicle_ids uses the client's name."""

    runtime: Runtime
    session: AsyncSession
    timeline: Timeline
    random: Random
    random_order_count: int
    callers: dict[str, Caller] = field(default_factory=dict)
    branch_ids: dict[str, str] = field(default_factory=dict)
    service_ids: dict[str, str] = field(default_factory=dict)
    client_ids: dict[str, str] = field(default_factory=dict)
    vehicle_ids: dict[str, str] = field(default_factory=dict)
    orders: dict[str, Order] = field(default_factory=dict)

    def build_context(self, member_name: str) -> Context:
        """Return a context for member_name at the time of the running step."""
        # Distinct times keep rows that are sorted by created_at in creation order.
        self.timeline.current_time += timedelta(microseconds=1)
        return Context(
            self.runtime, self.session, self.callers[member_name], self.timeline.current_time
        )
