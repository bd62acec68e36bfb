from datetime import datetime
from functools import partial

import pytest

from dev.demo.timeline import Timeline


@pytest.mark.parametrize(
    ("end_time", "expected_time"),
    [
        pytest.param("2027-03-02T14:00Z", "2027-03-02T12:00Z", id="during_opening_hours"),
        pytest.param("2027-03-02T00:05Z", "2027-03-01T16:00Z", id="before_opening"),
        pytest.param("2027-03-02T23:55Z", "2027-03-02T16:00Z", id="after_closing"),
        pytest.param("2027-03-01T09:30Z", "2027-02-27T16:30Z", id="across_sunday"),
        pytest.param("2027-03-29T09:00Z", "2027-03-27T17:00Z", id="across_dst_change"),
    ],
)
def test_past_time_counts_only_opening_hours(end_time, expected_time):
    timeline = Timeline(datetime.fromisoformat(end_time))

    assert timeline.get_past_time(hours_ago=2) == datetime.fromisoformat(expected_time)


def test_timeline_rejects_future_time(clock):
    with pytest.raises(ValueError, match="hours_ago=-1"):
        Timeline(clock.get_time()).get_past_time(hours_ago=-1)


async def test_timeline_runs_steps_in_chronological_order(clock):
    timeline = Timeline(clock.get_time())
    executed_steps = []

    async def record_step(hours_ago):
        executed_steps.append(hours_ago)

    for hours_ago in (1, 30, 5):
        timeline.schedule_step(hours_ago, partial(record_step, hours_ago))
    await timeline.run_steps()

    assert executed_steps == [30, 5, 1]
