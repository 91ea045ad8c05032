from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from councilbook.auth.dependencies import AdminRequest, MemberRequest
from councilbook.organizations import series
from councilbook.organizations.schemas import SeriesCreate, SeriesPatch, SeriesRead

router = APIRouter()


@router.get("/series")
def list_series(context: MemberRequest) -> list[SeriesRead]:
    return series.list_series(context.session)


@router.post("/series", status_code=HTTPStatus.CREATED)
def create_series(body: SeriesCreate, context: AdminRequest) -> SeriesRead:
    return series.create_series(context.session, context.actor, body)


@router.get("/series/{series_id}")
def get_series(series_id: UUID, context: MemberRequest) -> SeriesRead:
    return series.get_series(context.session, series_id)


@router.patch("/series/{series_id}")
def update_series(series_id: UUID, body: SeriesPatch, context: AdminRequest) -> SeriesRead:
    return series.update_series(context.session, context.actor, series_id, body)


@router.delete("/series/{series_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_series(series_id: UUID, context: AdminRequest) -> None:
    series.delete_series(context.session, context.actor, series_id)


@router.put("/series/{series_id}/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def add_series_member(series_id: UUID, member_id: UUID, context: AdminRequest) -> None:
    series.set_series_membership(context.session, context.actor, series_id, member_id, is_member=True)


@router.delete("/series/{series_id}/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_series_member(series_id: UUID, member_id: UUID, context: AdminRequest) -> None:
    series.set_series_membership(context.session, context.actor, series_id, member_id, is_member=False)
