"""Converts spelled numbers ("twenty five", "point two five", "half a dozen") to number tokens."""

from shoalbook.assistant.recognition.tokens import Token, create_number_token, split_tokens
from shoalbook.assistant.vocabulary import CARDINALS, ORDINALS, TENS

DIGITS = {word: value for word, value in CARDINALS.items() if value < 10} | {"oh": 0, "o": 0}
MULTIPLIERS = {"dozen": 12, "doz": 12, "hundred": 100, "thousand": 1000}
# What dictation writes for a tank's number.
TANK_NUMBER_HOMOPHONES = {"won": "one", "too": "two", "ate": "eight", "tree": "three"}
FIRST_WORDS = {
    *TANK_NUMBER_HOMOPHONES,
    *CARDINALS,
    *TENS,
    *ORDINALS,
    *MULTIPLIERS,
    "point",
    "couple",
    "thirtieth",
}
# After these, "one" is a pronoun.
DETERMINERS = {
    "that",
    "this",
    "which",
    "new",
    "old",
    "big",
    "little",
    "other",
    "same",
    "good",
    "no",
    "every",
    "blurry",
}
# Before these, "couple" is two people.
NOUN_FOLLOWERS = ("", ",", ".", "for", "from", "at", "who", "bought", "took", "came")
MAX_NUMBER_WORDS = 12

# A value and the index of the first word after it.
Parsed = tuple[float, int]


def parse_below_hundred(words: list[str], index: int) -> Parsed | None:
    word, following = words[index], words[index + 1]
    if word in TENS:
        if 0 < CARDINALS.get(following, 0) < 10:
            return TENS[word] + CARDINALS[following], index + 2
        return TENS[word], index + 1
    return (CARDINALS[word], index + 1) if word in CARDINALS else None


def parse_decimals(words: list[str], index: int) -> Parsed | None:
    if words[index] != "point":
        return None
    end = index + 1
    while words[end] in DIGITS:
        end += 1
    if end > index + 1:
        return float("0." + "".join(str(DIGITS[word]) for word in words[index + 1 : end])), end
    if words[end].isdecimal():
        return float(f"0.{words[end]}"), end + 1
    hundredths = parse_below_hundred(words, end)
    return (hundredths[0] / 100, hundredths[1]) if hundredths else None


def parse_whole_part(words: list[str], first_value: float | None) -> Parsed | None:
    if first_value is not None:
        return first_value, 1
    if words[:3] == ["half", "a", "dozen"]:
        return 6, 3
    index = 1 if words[0] == "a" else 0
    if words[index : index + 2] == ["half", "dozen"]:
        return 6, index + 2
    if words[index] == "couple" and words[index + 1] not in NOUN_FOLLOWERS:
        return 2, index + (2 if words[index + 1] == "of" else 1)
    if words[index] in MULTIPLIERS:
        return 1, index
    if words[0] in ("oh", "o") and words[1] == "point":
        return 0, 1
    return parse_below_hundred(words, 0)


def parse_number(words: list[str], first_value: float | None) -> Parsed | None:
    whole_part = parse_whole_part(words, first_value)
    if whole_part is None:
        return parse_decimals(words, 0)
    value, index = whole_part
    while words[index] in MULTIPLIERS:
        value *= MULTIPLIERS[words[index]]
        index += 1
        remainder = parse_below_hundred(words, index + (words[index] == "and"))
        if remainder and words[index - 1] in ("hundred", "thousand"):
            if words[remainder[1]] == "hundred":
                remainder = remainder[0] * 100, remainder[1] + 1
            value, index = value + remainder[0], remainder[1]
    if words[index : index + 3] == ["and", "a", "half"]:
        return value + (6 if words[index - 1] == "dozen" else 0.5), index + 3
    decimals = parse_decimals(words, index)
    return (value + decimals[0], decimals[1]) if decimals else (value, index)


def parse_ordinal(words: list[str]) -> Parsed | None:
    if words[0] in TENS and ORDINALS.get(words[1], 10) < 10:
        return TENS[words[0]] + ORDINALS[words[1]], 2
    if words[0] == "thirtieth":
        return 30, 1
    return (ORDINALS[words[0]], 1) if words[0] in ORDINALS else None


def merge_number_words(tokens: list[Token]) -> list[Token]:
    if not any(token.text in FIRST_WORDS for token in tokens):
        return tokens
    merged: list[Token] = []
    index = 0
    while index < len(tokens):
        token = tokens[index]
        words = [item.text for item in tokens[index : index + MAX_NUMBER_WORDS]] + [""] * 4
        previous = merged[-1].text if merged else ""
        is_pronoun = token.text == "one" and previous in DETERMINERS
        if (
            previous == "tank"
            and token.text in TANK_NUMBER_HOMOPHONES
            and words[1] not in ("", ",", ".")
        ):
            words[0] = TANK_NUMBER_HOMOPHONES[token.text]
        if token.text == "couple" and (previous == "breeding" or previous.isdecimal()):
            words[0] = token.text = "pair"
        is_rate = token.text in ("a", "dozen") and previous in ("per", "/")
        length = 1
        if ordinal := parse_ordinal(words):
            length = ordinal[1]
            token = Token(f"{ordinal[0]}th", token.start, tokens[index + length - 1].end)
        elif not (is_pronoun or is_rate) and (number := parse_number(words, token.value)):
            length = number[1]
            end = tokens[index + length - 1].end
            token = create_number_token(number[0], token.start, end, token.value is None)
        merged.append(token)
        index += length
    return merged


def split_words(text: str) -> list[str]:
    """Return the normalised words of a name or a vocabulary phrase."""
    return [token.text for token in merge_number_words(split_tokens(text))]
