from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

from django.db import connection

Result = TypeVar("Result")


def run_concurrently(function: Callable[[], Result], thread_count: int) -> list[Result]:
    """Calls `function` from `thread_count` threads at once, each with its own database connection."""
    barrier = Barrier(thread_count)

    def run_thread(_index: int) -> Result:
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_thread, range(thread_count)))
