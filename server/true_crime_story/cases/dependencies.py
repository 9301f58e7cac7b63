from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from true_crime_story.cases.catalog import Catalog
from true_crime_story.errors import ApiError, ErrorCode


async def get_catalog(request: HTTPConnection) -> Catalog:
    catalog: Catalog = request.app.state.catalog
    # An empty catalog would answer `case_not_found`, on which the app drops a queued write.
    if not catalog.is_loaded:
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The cases are not loaded yet.")
    return catalog


AppCatalog = Annotated[Catalog, Depends(get_catalog)]
