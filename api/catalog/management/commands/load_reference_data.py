from django.core.management.base import BaseCommand

from catalog.services import load_taxa


class Command(BaseCommand):
    help = "Insert or update the taxon table from catalog/data/taxa.csv."

    def handle(self, *args: object, **options: object) -> None:
        self.stdout.write(f"Loaded {load_taxa()} taxa.")
