from django.core.management.base import BaseCommand

from surveys.selectors.totals import get_global_totals
from surveys.services.totals import recompute_totals


class Command(BaseCommand):
    help = "Rebuild the stored user and global totals from the submitted surveys."

    def handle(self, *args: object, **options: object) -> None:
        recompute_totals()
        totals = get_global_totals()
        self.stdout.write(
            f"{totals.survey_count} surveys, {totals.item_count} items, {totals.weight_kg} kg"
        )
