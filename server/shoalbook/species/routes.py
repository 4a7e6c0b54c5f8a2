"""The species lookup route."""

from functools import cache

from apiflask import APIBlueprint
from flask import Response
from pydantic import Field, RootModel

from shoalbook.schemas import ApiModel
from shoalbook.species.index import Entry, SpeciesIndex
from shoalbook.species.search import search_species
from shoalbook.species.table import load_species

MAX_QUERY_LENGTH = 100

blueprint = APIBlueprint("species", __name__)
species_index = SpeciesIndex(load_species())


class SpeciesQuery(ApiModel):
    q: str = Field(
        max_length=MAX_QUERY_LENGTH,
        description="All or part of a common name, trade name, scientific name or L-number.",
    )


class SpeciesMatch(ApiModel):
    species_ref: str = Field(examples=["sp_1"])
    common_name: str = Field(examples=["Neon tetra"])
    scientific_name: str = Field(examples=["Paracheirodon innesi"])


class SpeciesMatches(RootModel[list[SpeciesMatch]]):
    """Best match first."""


@cache
def serialize_entry(entry: Entry) -> str:
    """Return `entry` as JSON. Cached, because serializing a result costs more than finding it."""
    return SpeciesMatch.model_validate(entry).model_dump_json(by_alias=True)


@blueprint.get("/species")
@blueprint.input(SpeciesQuery, location="query", arg_name="query")
@blueprint.output(SpeciesMatches)
def list_species(query: SpeciesQuery) -> Response:
    """Search the species table.

    Returns at most 10 species, best match first.
    """
    items = ",".join(map(serialize_entry, search_species(species_index, query.q)))
    return Response(f"[{items}]", content_type="application/json")
