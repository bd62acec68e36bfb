import asyncio
from datetime import timedelta

import pytest

from rimsmith.jobs.unsent_attachments import delete_unsent_attachments
from tests.support.api import read_body
from tests.support.images import build_image


@pytest.fixture
def send_photo(http_client, owner_api, branch_chat, send_message):
    """Upload a photo and return a function that sends it."""
    response = http_client.post(
        f"/chats/{branch_chat['id']}/attachments",
        data={"kind": "photo"},
        files={"file": build_image()},
        headers=owner_api.headers,
    )
    fields = {"text": None, "kind": "photo", "attachmentId": read_body(response)["id"]}
    return lambda: send_message(owner_api, branch_chat, **fields)


async def run_concurrent_jobs(runtime):
    await asyncio.gather(delete_unsent_attachments(runtime), delete_unsent_attachments(runtime))


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(29, 2), (30, 0)])
def test_unsent_files_are_kept_for_30_days(
    send_photo, clock, run_async, count_media_files, age_days, expected_file_count
):
    clock.advance_time(timedelta(days=age_days))

    run_async(run_concurrent_jobs)

    assert count_media_files() == expected_file_count


def test_sent_attachment_is_kept(send_photo, clock, run_async, count_media_files):
    send_photo()
    clock.advance_time(timedelta(days=31))

    run_async(run_concurrent_jobs)

    assert count_media_files() == 2


def test_deleted_attachment_cannot_be_sent(send_photo, clock, run_async):
    clock.advance_time(timedelta(days=30))

    run_async(run_concurrent_jobs)

    assert send_photo()["code"] == "not_found"
