from django.utils import timezone

from core.transactions import run_after_commit
from surveys import events, tasks
from surveys.models import Survey
from users.models import User


def record_change(locked_owner: User) -> int:
    """Return the owner's next change number, and notify the owner's devices after commit."""
    # A database restore rewinds the counter. The clock keeps new numbers above devices' cursors.
    now_ms = int(timezone.now().timestamp() * 1000)
    locked_owner.change_counter = max(locked_owner.change_counter + 1, now_ms)
    locked_owner.save(update_fields=["change_counter"])
    run_after_commit(lambda: _publish_surveys_change(events.get_owner_group(locked_owner.id)))
    return locked_owner.change_counter


def mark_submitted(survey: Survey, locked_owner: User) -> None:
    """List survey as the owner's latest change, keeping the time of its first submission."""
    survey.submitted_at = survey.submitted_at or timezone.now()
    survey.change_number = record_change(locked_owner)
    survey.save(update_fields=["submitted_at", "change_number"])


def _publish_surveys_change(owner_group: str) -> None:
    if events.reserve_broadcast(owner_group):
        tasks.broadcast_surveys_change.apply_async(
            (owner_group,), countdown=events.BROADCAST_DELAY_SECONDS
        )
