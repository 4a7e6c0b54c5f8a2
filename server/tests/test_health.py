def test_health_is_ok_when_dependencies_respond(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_unknown_route_has_the_error_shape(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "Not Found", "fields": {}}
