import pytest

from accounts.tests.helpers import advance_clock


@pytest.fixture(autouse=True)
def freeze_clock():
    """Leaves advance_clock as the only source of elapsed time, so that a slow test cannot outlast a limit."""
    with advance_clock(seconds=0):
        yield
