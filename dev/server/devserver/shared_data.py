"""Prints, by file name, the server data that `npm run generate` copies into the app."""

import json

import django

from catalog.item_types import ITEM_TYPES
from core.serializers import convert_to_camel_case
from surveys import limits


def build_taxon_data() -> dict[str, object]:
    # These modules import models, which need django.setup() to have run.
    from catalog.serializers import TaxonSerializer
    from catalog.taxon_data import read_taxa

    shortlist = [taxon for taxon in read_taxa() if taxon.is_shortlisted]
    return {
        "taxonShortlist.json": TaxonSerializer(shortlist, many=True).data,
        "taxonNames.json": {taxon.id: taxon.common_name for taxon in shortlist},
    }


def build_shared_data() -> dict[str, object]:
    return {
        **build_taxon_data(),
        "itemTypes.json": [
            {"id": item_type.id, "material": item_type.material, "isCommon": item_type.is_common}
            for item_type in ITEM_TYPES.values()
        ],
        "itemTypeTexts.json": {
            item_type.id: {"label": item_type.label, "synonyms": item_type.synonyms}
            for item_type in ITEM_TYPES.values()
        },
        "surveyLimits.json": {
            convert_to_camel_case(name.lower()): value
            for name, value in vars(limits).items()
            if name.isupper()
        },
    }


if __name__ == "__main__":
    django.setup()
    print(json.dumps(build_shared_data()))
