from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

from django.db import connection

Result = TypeVar("Result")


def run_concurrently(functions: Sequence[Callable[[], Result]]) -> list[Result]:
    """Calls `functions` at once, each in a thread with its own database connection, and returns their results."""
    barrier = Barrier(len(functions))

    def run_thread(function: Callable[[], Result]) -> Result:
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_thread, functions))
