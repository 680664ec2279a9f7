from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Freeze time, so that no rate-limit window ends during a test."""
    time_machine.move_to(datetime(2027, 1, 9, 12, 0, tzinfo=UTC), tick=False)
    return time_machine
