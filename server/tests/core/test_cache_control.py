def test_a_personal_response_is_not_stored(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"


def test_a_route_keeps_its_own_policy(client):
    response = client.get("/videos/AbCdEf_hI-1/tracks?targetLang=es&nativeLang=en")

    assert response.headers["Cache-Control"] == "private, no-cache"
