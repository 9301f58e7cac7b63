async def test_health_answers_ok_while_the_database_is_reachable(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
