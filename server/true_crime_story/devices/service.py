from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.devices.models import Device
from true_crime_story.devices.schemas import DeviceRegistration

DEVICE_LIFETIME = timedelta(days=90)
MAX_GUEST_DEVICES = 100_000


async def save_device(
    session: AsyncSession,
    *,
    registration: DeviceRegistration,
    session_token_id: UUID | None,
    now: datetime,
) -> None:
    """A session has one device, so a new token replaces its earlier one."""
    if session_token_id:
        await session.execute(delete(Device).where(Device.session_token_id == session_token_id))
    values = {
        "platform": registration.platform,
        "language": registration.language,
        "session_token_id": session_token_id,
        "expires_at": now + DEVICE_LIFETIME,
    }
    await session.execute(
        insert(Device)
        .values(token=registration.token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )


async def delete_device(session: AsyncSession, *, token: str) -> None:
    await session.execute(delete(Device).where(Device.token == token))


async def delete_excess_guest_devices(session: AsyncSession) -> None:
    """Keep the MAX_GUEST_DEVICES that registered most recently."""
    excess_tokens = (
        select(Device.token)
        .where(Device.session_token_id.is_(None))
        .order_by(Device.expires_at.desc())
        .offset(MAX_GUEST_DEVICES)
    )
    await session.execute(delete(Device).where(Device.token.in_(excess_tokens)))
