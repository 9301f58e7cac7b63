"""No route holds a database connection while it waits for a store."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.security.utils import get_authorization_scheme_param

from true_crime_story.accounts.dependencies import CURRENT_READER_ERRORS, CurrentReader, load_reader
from true_crime_story.accounts.rate_limits import enforce_hourly_limit
from true_crime_story.database import Database
from true_crime_story.dependencies import AppDatabase, AppServices, AppSettings, Now
from true_crime_story.errors import ApiError, ErrorCode, describe_errors
from true_crime_story.services import Services
from true_crime_story.subscriptions import service
from true_crime_story.subscriptions.models import Store
from true_crime_story.subscriptions.purchases import Purchase, ReceiptVerifier
from true_crime_story.subscriptions.schemas import ReceiptRequest, ReceiptResult

# Each receipt spends the publisher's quota of store requests.
MAX_RECEIPTS_PER_ACCOUNT_PER_HOUR = 60

router = APIRouter(prefix="/subscriptions", tags=["subscriptions"])


@router.post(
    "/receipt",
    responses=describe_errors(
        *CURRENT_READER_ERRORS,
        ErrorCode.INVALID_RECEIPT,
        ErrorCode.PURCHASE_PENDING,
        ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT,
        ErrorCode.RATE_LIMITED,
        ErrorCode.PROVIDER_NOT_CONFIGURED,
        ErrorCode.PROVIDER_UNAVAILABLE,
        ErrorCode.DATABASE_UNAVAILABLE,
    ),
)
async def submit_receipt(
    body: ReceiptRequest,
    request: Request,
    reader: CurrentReader,
    database: AppDatabase,
    services: AppServices,
    settings: AppSettings,
    now: Now,
) -> ReceiptResult:
    """Verify a new or restored purchase with its store. Sending a receipt again is safe."""
    verifier = _get_verifier(services, body.store)
    async with database.begin_transaction() as session:
        await enforce_hourly_limit(
            session,
            key=f"receipt:{reader.user_id}",
            limit=MAX_RECEIPTS_PER_ACCOUNT_PER_HOUR,
            secret=settings.session_secret,
            now=now,
        )

    purchase = await verifier.verify_receipt(body.receipt)
    owner_id = await _record_purchase(
        database, verifier, purchase=purchase, claimant_id=reader.user_id, fetched_at=now
    )

    updated_reader = await load_reader(request, reader.token_id)
    if owner_id != reader.user_id:
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT, "The purchase belongs to another account."
        )
    return ReceiptResult(
        premium_until=updated_reader.premium_until,
        subscription=await service.load_subscription_details(
            database.batch_loader, user_id=reader.user_id, now=now
        ),
    )


@router.post("/notifications/{store}", status_code=204, include_in_schema=False)
async def receive_store_notification(
    store: Store, request: Request, database: AppDatabase, services: AppServices, now: Now
) -> None:
    """Called by the stores, which send a notification again after any error response."""
    verifier = _get_verifier(services, store)
    _scheme, bearer_token = get_authorization_scheme_param(request.headers.get("Authorization"))
    purchase = await verifier.verify_notification(await request.body(), bearer_token=bearer_token)
    if purchase:
        await _record_purchase(
            database, verifier, purchase=purchase, claimant_id=None, fetched_at=now
        )


def _get_verifier(services: Services, store: Store) -> ReceiptVerifier:
    if store not in services.receipt_verifiers:
        raise ApiError(ErrorCode.PROVIDER_NOT_CONFIGURED, f"Store {store} has no settings.")
    return services.receipt_verifiers[store]


async def _record_purchase(
    database: Database,
    verifier: ReceiptVerifier,
    *,
    purchase: Purchase,
    claimant_id: UUID | None,
    fetched_at: datetime,
) -> UUID | None:
    async with database.begin_transaction() as session:
        owner_id = await service.save_purchase(
            session, purchase=purchase, claimant_id=claimant_id, fetched_at=fetched_at
        )
    # Only after the commit: Google Play refunds a purchase that is never acknowledged.
    if owner_id and purchase.needs_acknowledgement:
        await verifier.acknowledge_purchase(purchase)
    return owner_id
