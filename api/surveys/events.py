"""Coalesced change events, which the WebSocket in `impact` relays to the app."""

import asyncio
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.core.cache import cache

TOTALS_GROUP = "totals"
BROADCAST_DELAY_SECONDS = 1
# Bounds the pause in broadcasts when a scheduled task is lost.
RESERVATION_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 2


def get_owner_group(owner_id: UUID) -> str:
    return f"owner.{owner_id}"


def reserve_broadcast(group: str) -> bool:
    """Return True if the caller must schedule a broadcast, and False if one is pending."""
    return cache.add(f"broadcast:{group}", True, RESERVATION_TIMEOUT_SECONDS)


def release_broadcast(group: str) -> None:
    cache.delete(f"broadcast:{group}")


def send_event(group: str, event: dict[str, Any]) -> None:
    async_to_sync(_send_to_group)(group, {"type": "relay.event", "event": event})


async def _send_to_group(group: str, message: dict[str, Any]) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
