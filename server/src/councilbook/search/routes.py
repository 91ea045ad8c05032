from typing import Annotated

from fastapi import APIRouter, Query

from councilbook.auth.dependencies import MemberRequest
from councilbook.search import service
from councilbook.search.schemas import SearchQuery, SearchResults

router = APIRouter(tags=["search"])


@router.get("/search")
def search_records(query: Annotated[SearchQuery, Query()], context: MemberRequest) -> SearchResults:
    return service.search_records(context.session, query)
