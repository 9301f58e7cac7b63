from tests.support.clock import WEEK_START
from true_crime_story.clock import WEEK


async def test_schedule_is_empty_when_nothing_is_scheduled(client, publish_case):
    await publish_case("released")
    await publish_case("draft", release_at=None)

    response = await client.get("/schedule")

    assert response.json() == {
        "serverTime": "2030-03-03T12:00:00Z",
        "nextReleaseAt": None,
        "upcomingReleaseTimes": [],
        "nextCaseNumber": None,
    }


async def test_schedule_lists_the_coming_releases_in_order(client, publish_case):
    for week_offset in (3, 0, 1):
        await publish_case(f"case-{week_offset}", release_at=WEEK_START + week_offset * WEEK)

    schedule = (await client.get("/schedule")).json()

    assert (schedule["nextReleaseAt"], schedule["nextCaseNumber"]) == ("2030-03-08T00:00:00Z", 2)
    assert schedule["upcomingReleaseTimes"] == ["2030-03-08T00:00:00Z", "2030-03-22T00:00:00Z"]
