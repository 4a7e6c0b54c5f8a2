"""Normalization that species names and queries share."""

import re
import unicodedata

_APOSTROPHE = r"['\u2018\u2019`]"
_DISCARDED = re.compile(rf"[\u0300-\u036f]|{_APOSTROPHE}s\b|{_APOSTROPHE}")
_CATALOGS = "lda|l|cw|c"
_CATALOG_NUMBER_PREFIX = re.compile(rf"\b({_CATALOGS})[\W_]*(?=\d)0*")
_CATALOG_NUMBER = re.compile(rf"({_CATALOGS})\d+[a-z]?")
_TOKEN = re.compile(r"[^\W_]+")
_PLURAL_SUFFIXES = (("ies", "y"), ("es", ""), ("s", ""))
_MIN_SINGULAR_LENGTH = 3


def tokenize_text(text: str) -> list[str]:
    """Split `text` into lowercase tokens without accents, possessives or punctuation.

    A catalog number becomes one token without leading zeros: "L-046" yields "l46".
    """
    folded = _DISCARDED.sub("", unicodedata.normalize("NFKD", text).casefold())
    return _TOKEN.findall(_CATALOG_NUMBER_PREFIX.sub(r"\1", folded))


def is_catalog_number(token: str) -> bool:
    """Return whether `token` is an L, LDA, C or CW number."""
    return _CATALOG_NUMBER.fullmatch(token) is not None


def list_singular_forms(token: str) -> list[str]:
    """Return each string of which `token` could be the English plural."""
    forms = (
        token.removesuffix(plural) + singular
        for plural, singular in _PLURAL_SUFFIXES
        if token.endswith(plural)
    )
    return [form for form in forms if len(form) >= _MIN_SINGULAR_LENGTH]
