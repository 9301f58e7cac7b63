from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from true_crime_story.dependencies import ReadConnection
from true_crime_story.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(connection: ReadConnection) -> Health:
    """Answer 200 while this process can query PostgreSQL."""
    await connection.execute(select(1))
    return Health()
