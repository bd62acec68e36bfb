from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import AppointmentEditor, AppointmentReader
from rimsmith.appointments import availability, queries, service
from rimsmith.appointments.schemas import (
    AppointmentCreate,
    AppointmentQuery,
    AppointmentResponse,
    AppointmentUpdate,
    AvailabilityQuery,
    AvailableDay,
    Slot,
    SlotQuery,
)
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id

router = APIRouter(tags=["appointments"])


@router.get("/branches/{branch_id}/slots")
async def list_slots(
    context: AppointmentReader, branch_id: Id, query: Annotated[SlotQuery, Query()]
) -> Page[Slot]:
    return Page(items=await availability.list_slots(context, branch_id, query), next_cursor=None)


@router.get("/branches/{branch_id}/available-days")
async def list_available_days(
    context: AppointmentReader, branch_id: Id, query: Annotated[AvailabilityQuery, Query()]
) -> Page[AvailableDay]:
    days = await availability.list_available_days(context, branch_id, query)
    return Page(items=days, next_cursor=None)


@router.get("/appointments")
async def list_appointments(
    context: AppointmentReader, query: Annotated[AppointmentQuery, Query()]
) -> Page[AppointmentResponse]:
    return await queries.list_appointments(context, query)


@router.post("/appointments", status_code=201)
async def create_appointment(
    context: AppointmentEditor, request: AppointmentCreate
) -> AppointmentResponse:
    appointment = await service.create_appointment(context, request)
    return await queries.fetch_appointment(context, appointment.id)


@router.get("/appointments/{appointment_id}")
async def get_appointment(context: AppointmentReader, appointment_id: Id) -> AppointmentResponse:
    return await queries.fetch_appointment(context, appointment_id)


@router.patch("/appointments/{appointment_id}")
async def update_appointment(
    context: AppointmentEditor, appointment_id: Id, request: AppointmentUpdate
) -> AppointmentResponse:
    await service.update_appointment(context, appointment_id, request)
    return await queries.fetch_appointment(context, appointment_id)
