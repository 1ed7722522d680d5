def test_responses_are_not_stored(user_client):
    assert user_client.get("/me")["Cache-Control"] == "no-store"
