"""Reads the bundled species table."""

import csv
from dataclasses import dataclass
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True, slots=True)
class Species:
    """One row of a CSV file in `DATA_DIRECTORY`. docs/species.md describes the columns."""

    ref: str
    popularity_rank: int
    common_name: str
    scientific_name: str
    trade_names: tuple[str, ...] = ()
    synonyms: tuple[str, ...] = ()
    search_terms: tuple[str, ...] = ()


def load_species() -> list[Species]:
    """Return every species in ascending order of its ref's number."""
    species: list[Species] = []
    for path in DATA_DIRECTORY.glob("*.csv"):
        with path.open(encoding="utf-8", newline="") as file:
            species.extend(_parse_row(row) for row in csv.DictReader(file))
    return sorted(species, key=lambda item: int(item.ref.removeprefix("sp_")))


def _parse_row(row: dict[str, str]) -> Species:
    return Species(
        ref=row["ref"],
        popularity_rank=int(row["popularity_rank"]),
        common_name=row["common_name"],
        scientific_name=row["scientific_name"],
        trade_names=_split_list(row["trade_names"]),
        synonyms=_split_list(row["synonyms"]),
        search_terms=_split_list(row["search_terms"]),
    )


def _split_list(cell: str) -> tuple[str, ...]:
    return tuple(cell.split("|")) if cell else ()
