async def unlock_case(client, account, case):
    return await client.post("/unlocks", json={"caseId": str(case.id)}, headers=account.headers)
