import io
from collections.abc import AsyncIterator
from typing import IO

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse

CHUNK_SIZE_BYTES = 256 * 1024


class BinaryResponse(StreamingHttpResponse):
    """Streams a seekable `file` from its start, then closes it.

    Under ASGI, Django's FileResponse reads the whole file into memory before sending it.
    """

    def __init__(self, file: IO[bytes], *, content_type: str) -> None:
        super().__init__(_read_chunks(file), content_type=content_type)
        self.file = file
        self["Content-Length"] = file.seek(0, io.SEEK_END)
        file.seek(0)

    def close(self) -> None:
        self.file.close()
        super().close()


async def _read_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    while chunk := await sync_to_async(file.read)(CHUNK_SIZE_BYTES):
        yield chunk
