from collections.abc import Callable

from django.db import connection, transaction


def release_connection() -> None:
    """Return this thread's database connection to the pool, unless a transaction is open."""
    if not connection.in_atomic_block:
        connection.close()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` after the current transaction commits, and log any exception from it.

    The connection is released first, so that an unresponsive Redis cannot exhaust the pool.
    """

    def run_callback() -> None:
        release_connection()
        callback()

    transaction.on_commit(run_callback, robust=True)
