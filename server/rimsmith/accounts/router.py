from fastapi import APIRouter

from rimsmith.access.dependencies import AnyAccount
from rimsmith.accounts import profiles
from rimsmith.accounts.schemas import Profile

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(context: AnyAccount) -> Profile:
    return await profiles.build_profile(context)
