from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import StorageEditor, StorageReader
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id
from rimsmith.storage import queries, service
from rimsmith.storage.schemas import (
    StorageItemCreate,
    StorageItemQuery,
    StorageItemResponse,
    StorageItemUpdate,
    StorageRelease,
    StorageSummary,
    StorageSummaryQuery,
)

router = APIRouter(tags=["storage"])


@router.get("/storage-summary")
async def get_storage_summary(
    context: StorageReader, query: Annotated[StorageSummaryQuery, Query()]
) -> StorageSummary:
    return await queries.fetch_summary(context, query.branch_id)


@router.get("/storage-items")
async def list_storage_items(
    context: StorageReader, query: Annotated[StorageItemQuery, Query()]
) -> Page[StorageItemResponse]:
    return await queries.list_storage_items(context, query)


@router.post("/storage-items", status_code=201)
async def create_storage_item(
    context: StorageEditor, request: StorageItemCreate
) -> StorageItemResponse:
    item = await service.create_storage_item(context, request)
    return await queries.fetch_storage_item(context, item.id)


@router.get("/storage-items/{storage_item_id}")
async def get_storage_item(context: StorageReader, storage_item_id: Id) -> StorageItemResponse:
    return await queries.fetch_storage_item(context, storage_item_id)


@router.patch("/storage-items/{storage_item_id}")
async def update_storage_item(
    context: StorageEditor, storage_item_id: Id, request: StorageItemUpdate
) -> StorageItemResponse:
    await service.update_storage_item(context, storage_item_id, request)
    return await queries.fetch_storage_item(context, storage_item_id)


@router.post("/storage-items/{storage_item_id}/release")
async def release_storage_item(
    context: StorageEditor, storage_item_id: Id, request: StorageRelease | None = None
) -> StorageItemResponse:
    expected_fee = request.expected_fee if request else None
    await service.release_storage_item(context, storage_item_id, expected_fee)
    return await queries.fetch_storage_item(context, storage_item_id)
