"""Normalisation that is applied both to stored search keys and to search terms."""

import re
import unicodedata

MAX_SEARCH_KEY_LENGTH = 400

# Letters that carry an accent but have no Unicode decomposition.
STROKED_LETTERS = str.maketrans("øłđı", "oldi")
CYRILLIC_LOOK_ALIKES = str.maketrans("авекмнорстухі", "abekmhopctyxi")
PHONE_TERM_PATTERN = re.compile(r"\+?[0-9\s().-]+")


def normalize_text(text: str) -> str:
    """Return text in lower case, without accents or separators."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(STROKED_LETTERS)
    return "".join(filter(str.isalnum, decomposed))[:MAX_SEARCH_KEY_LENGTH]


def normalize_plate(plate: str) -> str:
    return normalize_text(plate).translate(CYRILLIC_LOOK_ALIKES)


def split_search_term(term: str) -> list[str]:
    """Return the normalised words of term. A phone number is one word, without its trunk prefix."""
    if PHONE_TERM_PATTERN.fullmatch(term):
        digits = normalize_text(term)
        words = [digits.lstrip("0") if len(digits) > 4 else digits]
    else:
        words = [normalize_text(word) for word in term.split()]
    return [word for word in words if word]
