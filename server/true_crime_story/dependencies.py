"""FastAPI dependencies that every package shares.

All are coroutines, because FastAPI runs a plain function in a worker thread.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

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


async def connect_autocommit(request: HTTPConnection) -> AsyncIterator[AsyncConnection]:
    database = await get_database(request)
    async with database.connect_autocommit() as connection:
        yield connection


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
AppDatabase = Annotated[Database, Depends(get_database)]
Now = Annotated[datetime, Depends(get_current_time)]

# The function scope commits before the response starts, so a failed commit is never a 2xx.
WriteSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
ReadConnection = Annotated[AsyncConnection, Depends(connect_autocommit, scope="function")]
