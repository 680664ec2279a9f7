from pathlib import Path

from django.core.management.base import BaseCommand, CommandError, CommandParser

from exports.archive import write_dataset_zip


class Command(BaseCommand):
    help = "Write every submitted survey to a ZIP, without user identities, notes or photos."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_path", type=Path, help="The ZIP file to write.")

    def handle(self, *args: object, output_path: Path, **options: object) -> None:
        # An interrupted run must not replace a previous export with a truncated one.
        partial_path = Path(f"{output_path}.partial")
        try:
            with partial_path.open("wb") as output_file:
                write_dataset_zip(output_file, owner_id=None)
            partial_path.replace(output_path)
        except OSError as error:
            raise CommandError(f"Cannot write {output_path}: {error.strerror}") from error
        finally:
            partial_path.unlink(missing_ok=True)
        self.stdout.write(f"Wrote {output_path}")
