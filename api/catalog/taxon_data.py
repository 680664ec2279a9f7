from catalog.data_files import read_data_rows
from catalog.models import Taxon, TaxonGroup
from catalog.text import normalize_name


def read_taxa() -> list[Taxon]:
    return [_build_taxon(row) for row in read_data_rows("taxa.csv")]


def _build_taxon(row: dict[str, str]) -> Taxon:
    primary_names = [normalize_name(row["common_name"]), normalize_name(row["scientific_name"])]
    other_names = f"{row['other_common_names']};{row['other_scientific_names']}".split(";")
    synonyms = [normalize_name(name) for name in other_names if name]
    is_broad_taxon = row["is_broad_taxon"] == "true"
    is_sea_turtle_species = row["taxon_group"] == TaxonGroup.SEA_TURTLE and row["rank"] == "species"
    return Taxon(
        id=int(row["id"]),
        scientific_name=row["scientific_name"],
        common_name=row["common_name"],
        rank=row["rank"],
        taxon_group=row["taxon_group"],
        is_broad_taxon=is_broad_taxon,
        is_shortlisted=is_broad_taxon or is_sea_turtle_species,
        search_names=primary_names + synonyms,
        primary_search_text=" ".join(primary_names),
        synonym_search_text=" ".join(synonyms),
    )
