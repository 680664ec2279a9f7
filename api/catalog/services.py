from catalog.models import Taxon
from catalog.taxon_data import read_taxa


def load_taxa() -> int:
    """Insert or update every taxon of the data file, and return the row count.

    Taxa missing from the file are kept, because wildlife records may refer to them.
    """
    taxa = Taxon.objects.bulk_create(
        read_taxa(),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[
            field.name for field in Taxon._meta.fields if field.editable and not field.primary_key
        ],
    )
    return len(taxa)
