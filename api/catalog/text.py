import re
import unicodedata

APOSTROPHES_AND_ACCENTS = re.compile("['\u2018\u2019\u02bb\u02bc\u0300-\u036f]")
WORD = re.compile(r"[^\W_]+")


def split_search_words(text: str) -> list[str]:
    """Return the lower-case alphanumeric words of text, without accents or apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return WORD.findall(APOSTROPHES_AND_ACCENTS.sub("", decomposed_text))


def normalize_name(name: str) -> str:
    return " ".join(split_search_words(name))
