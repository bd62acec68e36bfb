from fastapi import APIRouter
from sqlalchemy import select

from rimsmith.core.database import SessionDependency
from rimsmith.core.schemas import Acknowledgement

router = APIRouter(tags=["health"])


# The app's reachability probe sends HEAD.
@router.head("/health", include_in_schema=False)
@router.get("/health")
async def check_health(session: SessionDependency) -> Acknowledgement:
    await session.execute(select(1))
    return Acknowledgement()
