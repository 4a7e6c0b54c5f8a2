import pytest

from shoalbook.species.routes import MAX_QUERY_LENGTH
from shoalbook.species.search import MAX_RESULT_COUNT


def test_returns_ref_and_names_without_a_token(client):
    response = client.get("/species?q=neon+tetra")

    assert response.json[0] == {
        "speciesRef": "sp_1",
        "commonName": "Neon tetra",
        "scientificName": "Paracheirodon innesi",
    }


def test_limits_the_result_count(client):
    assert len(client.get("/species?q=tetra").json) == MAX_RESULT_COUNT


@pytest.mark.parametrize("query", ["", "   ", "%", "\x00", "🐟", "qqqqzzzz"])
def test_returns_an_empty_array_when_nothing_matches(client, query):
    response = client.get("/species", query_string={"q": query})

    assert (response.status_code, response.json) == (200, [])


@pytest.mark.parametrize("parameters", [{}, {"q": "a" * (MAX_QUERY_LENGTH + 1)}])
def test_rejects_a_missing_or_oversized_query(client, parameters):
    response = client.get("/species", query_string=parameters)

    assert (response.status_code, list(response.json["fields"])) == (422, ["q"])


def test_rejects_requests_over_the_rate_limit(create_test_app):
    client = create_test_app(rate_limit_open_routes="2/minute").test_client()

    status_codes = [client.get("/species?q=guppy").status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]
