import asyncio

from sqlalchemy.exc import OperationalError

from true_crime_story import polling


async def test_polling_continues_after_a_failed_step(monkeypatch):
    monkeypatch.setattr(polling, "POLL_INTERVAL_SECONDS", 0)
    calls = asyncio.Queue()

    async def fail_to_connect():
        calls.put_nowait("call")
        raise OperationalError(None, None, ConnectionError())

    async with polling.run_polling(fail_to_connect), asyncio.timeout(10):
        received_calls = [await calls.get() for _ in range(3)]

    assert received_calls == ["call"] * 3
