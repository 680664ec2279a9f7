import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.utils import timezone

from surveys.events import TOTALS_GROUP, get_owner_group
from users.errors import InvalidToken
from users.selectors import get_user_by_access_token
from users.tokens import get_access_token_expiry

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class LiveEventConsumer(AsyncJsonWebsocketConsumer):
    """Relays change events from the first message, which holds a token, until that expires."""

    close_task: asyncio.Task[None] | None = None
    joined_groups: tuple[str, ...] = ()

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: object
    ) -> None:
        if self.joined_groups:
            return
        access_token = _parse_access_token(text_data or "")
        try:
            expires_at = get_access_token_expiry(access_token)
            user = await database_sync_to_async(get_user_by_access_token)(access_token)
        except InvalidToken:
            self.schedule_close(0)
            return
        self.schedule_close((expires_at - timezone.now()).total_seconds())
        self.joined_groups = (TOTALS_GROUP, get_owner_group(user.id))
        for group in self.joined_groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send_json({"type": "ready"})

    async def disconnect(self, code: int) -> None:
        self.cancel_close()
        for group in self.joined_groups:
            await self.channel_layer.group_discard(group, self.channel_name)

    async def relay_event(self, message: dict[str, Any]) -> None:
        await self.send_json(message["event"])

    def schedule_close(self, delay_seconds: float) -> None:
        self.cancel_close()
        self.close_task = asyncio.create_task(self.close_after(delay_seconds))

    def cancel_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)


def _parse_access_token(text: str) -> str:
    """Return the accessToken of a LiveAuthentication message, or "" for any other text."""
    try:
        message = json.loads(text)
    except (ValueError, RecursionError):
        return ""
    access_token = message.get("accessToken") if isinstance(message, dict) else None
    return access_token if isinstance(access_token, str) else ""
