from tests.support.clock import WEEK_START


async def send_vote(client, account, case, option_index, *, updated_at=WEEK_START):
    body = {
        "optionId": str(case.verdict_options[option_index].id),
        "updatedAt": updated_at.isoformat(),
    }
    return await client.put(f"/votes/{case.id}", json=body, headers=account.headers)


def list_counts(results):
    return [option["voteCount"] for option in results["options"]]


async def fetch_counts(client, account, case):
    response = await client.get(f"/votes/{case.id}/results", headers=account.headers)
    return list_counts(response.json())
