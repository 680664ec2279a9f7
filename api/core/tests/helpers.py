from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from asgiref.sync import async_to_sync
from django.db import connection


def get_errors(response):
    """Return the (attr, code) pair of each error in `response`."""
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]


@async_to_sync
async def read_streamed_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def run_concurrently(functions):
    """Start `functions` at once, each in its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
