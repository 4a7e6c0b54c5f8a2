"""Splits text into normalised tokens. The sentence, names and vocabulary share this tokenizer."""

import re
import unicodedata
from dataclasses import dataclass

from shoalbook.assistant.spans import Kind, Span
from shoalbook.assistant.vocabulary import REPLACEMENTS

TOKEN_PATTERN = re.compile(
    r"""
      (?P<literal> (?<![^\W\d_])
        (?: n[o0][23] | nh[34] | co2 | po4 | h2o | w/c | w/(?=\s) | [ap]\.m\b\.? )
        | rs\. | \d{4}-\d\d-\d\d | \d\d?[:h]\d\d(?![\d%]) )
    | (?P<dotted_date> \d\d?\.\d\d?\.20\d\d | (?<=\bon\ )\d\d?\.\d\d?\.(?!\d) )
    | (?P<rupee_suffix> (?<=\d)/- )
    | (?P<ordinal> \d{1,2} (?:st|nd|rd|th) \b )
    | (?P<thousands> \d{1,3} (?:,\d{3}){1,2} (?![\d%]) )
    | (?P<number> (?<![,\d]) \d{1,6},\d\d? (?![\d%]|,\d)
        | \d{1,9} (?:\.\d{1,6})? | (?<![\w.]) \.\d{1,6} )
    | (?P<word> [^\W\d_º]+ (?:['\u2019][^\W\d_]+)* )
    | (?P<arrow> [-=]*> | [\u2192\u279c\u27a1\u21d2] )
    | (?P<hyphen> (?<=[^\W\d_])-(?=\w) | (?<=\d)-(?=[^\W\d_]) (?![a-z]{1,2}\d) )
    | (?P<symbol> [-\u2013\u2014.,;:!?()/&+@=%$£€¥₹¢°º\u02da\#|\n♂♀\u00d7] | (?<=\d)"(?=\ [a-z]) )
    """,
    re.VERBOSE | re.IGNORECASE,
)
SYMBOL_SPELLINGS = {"\u2013": "-", "\u2014": "-", "\n": ";", "º": "°", "\u02da": "°", "\u00d7": "x"}
CONTRACTIONS = {"ll": "will", "ve": "have", "re": "are", "d": "would", "t": "not"}
PRONOUNS = {"i", "we", "you", "he", "she", "they", "it", "that", "there"}


@dataclass(slots=True)
class Token:
    """`start` and `end` are offsets into the original text; `value` is set for numbers."""

    text: str
    start: int
    end: int
    value: float | None = None
    is_spelled_number: bool = False


def create_number_token(value: float, start: int, end: int, is_spelled: bool = False) -> Token:
    return Token(f"{value:.12g}", start, end, value, is_spelled)


def normalize_word(word: str) -> list[str]:
    """Fold case and accents, and expand contractions and shorthand."""
    word = word.casefold().replace("\u2019", "'")
    if not word.isascii():
        # Decomposition can also yield spaces and punctuation, which no token may hold.
        word = re.sub(r"[^\w']", "", unicodedata.normalize("NFKD", word)) or word
    if word in REPLACEMENTS:
        return REPLACEMENTS[word]
    stem, _, suffix = word.partition("'")
    if suffix in CONTRACTIONS and (stem in PRONOUNS or suffix != "d"):
        return [stem, CONTRACTIONS[suffix]]
    return REPLACEMENTS.get(stem, [stem])


def split_tokens(text: str) -> list[Token]:
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(text):
        source, (start, end) = match.group(), match.span()
        match match.lastgroup:
            case "word":
                # The "s" of "L134s" or "A1's" adds nothing.
                is_suffix = source == "s" and text[start - 1 : start] not in ("", " ")
                for word in [] if is_suffix else normalize_word(source):
                    tokens.append(
                        Token(word, start, end, float(word) if word.isdecimal() else None)
                    )
            case "literal":
                word = re.sub(r"(?<=\d)h", ":", source.lower().replace(".", ""))
                tokens.append(Token(REPLACEMENTS.get(word, [word])[0], start, end))
            case "dotted_date":
                tokens.append(Token(source, start, end))
            case "ordinal":
                tokens.append(Token(f"{int(source[:-2])}th", start, end))
            case "thousands":
                tokens.append(create_number_token(float(source.replace(",", "")), start, end))
            case "number":
                tokens.append(create_number_token(float(source.replace(",", ".")), start, end))
            case "arrow":
                tokens.append(Token("->", start, end))
            case "symbol":
                tokens.append(Token(SYMBOL_SPELLINGS.get(source, source), start, end))
    return tokens


def create_span(kind: Kind, label: str, tokens: list[Token]) -> Span:
    text = " ".join(token.text for token in tokens)
    return Span(kind, tokens[0].start, tokens[-1].end, text, label)
