from datetime import datetime


async def post_receipt(client, account, receipt, *, store="app_store"):
    body = {"store": store, "receipt": receipt}
    return await client.post("/subscriptions/receipt", json=body, headers=account.headers)


async def get_profile(client, account):
    return (await client.get("/me", headers=account.headers)).json()


async def get_premium_until(client, account):
    premium_until = (await get_profile(client, account))["premiumUntil"]
    return premium_until and datetime.fromisoformat(premium_until)


async def has_premium(client, account):
    return await get_premium_until(client, account) is not None


async def get_subscription_state(client, account):
    """Return the status, `willRenew`, `hasPaymentProblem`, and whether the reader has Premium."""
    profile = await get_profile(client, account)
    subscription = profile["subscription"]
    return (
        subscription["status"],
        subscription["willRenew"],
        subscription["hasPaymentProblem"],
        profile["premiumUntil"] is not None,
    )
