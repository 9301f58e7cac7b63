from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from true_crime_story.dependencies import ReadSession
from true_crime_story.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: ReadSession) -> Health:
    """Answer 200 while this process can query PostgreSQL."""
    await session.execute(select(1))
    return Health()
