"""FastAPI dependencies that every package shares.

All are coroutines, because FastAPI runs a plain function in a worker thread.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.database import Database
from true_crime_story.services import Services
from true_crime_story.settings import Settings


async def get_settings(request: HTTPConnection) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_services(request: HTTPConnection) -> Services:
    services: Services = request.app.state.services
    return services


async def get_database(request: HTTPConnection) -> Database:
    database: Database = request.app.state.database
    return database


async def get_current_time(request: HTTPConnection) -> datetime:
    services = await get_services(request)
    return services.clock.get_current_time()


async def begin_transaction(request: HTTPConnection) -> AsyncIterator[AsyncSession]:
    database = await get_database(request)
    async with database.begin_transaction() as session:
        yield session


async def open_read_session(request: HTTPConnection) -> AsyncIterator[AsyncSession]:
    # A session connects on its first query. A connection taken here would be held while the
    # current-reader dependency waits for another, and a full pool would deadlock.
    database = await get_database(request)
    async with AsyncSession(database.read_engine) as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
AppDatabase = Annotated[Database, Depends(get_database)]
Now = Annotated[datetime, Depends(get_current_time)]

# The function scope commits before the response starts, so a failed commit is never a 2xx.
WriteSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
