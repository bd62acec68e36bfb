"""The services of a booking, and the duration that they add up to."""

from collections.abc import Collection
from datetime import timedelta

from rimsmith.access.context import Context
from rimsmith.appointments.errors import ServiceArchivedError
from rimsmith.price_list.models import Service
from rimsmith.price_list.service import get_services_by_id


async def load_bookable_services(
    context: Context, service_ids: list[str], saved_ids: Collection[str] = ()
) -> list[Service]:
    """Return the distinct services in request order. Only those in saved_ids may be archived."""
    services_by_id = await get_services_by_id(context, service_ids)
    for service in services_by_id.values():
        if not service.active and service.id not in saved_ids:
            raise ServiceArchivedError(
                f"service_id={service.id} is archived",
                fields={"serviceIds": ServiceArchivedError.code},
            )
    return [services_by_id[service_id] for service_id in dict.fromkeys(service_ids)]


def calculate_duration(services: list[Service]) -> timedelta:
    return timedelta(minutes=sum(service.duration_min for service in services))
