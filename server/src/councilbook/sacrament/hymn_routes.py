from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from councilbook.auth.dependencies import LeaderRequest, MemberRequest
from councilbook.core.tables import TableUpload
from councilbook.sacrament import hymn_import, hymns
from councilbook.sacrament.schemas import HymnCreate, HymnImportRead, HymnPatch, HymnRead

router = APIRouter()


@router.get("/hymns")
def list_hymns(context: MemberRequest) -> list[HymnRead]:
    return hymns.list_hymns(context.session, context.actor)


@router.post("/hymns", status_code=HTTPStatus.NO_CONTENT)
def create_hymn(body: HymnCreate, context: LeaderRequest) -> None:
    hymns.create_hymn(context.session, context.actor, body)


@router.post("/hymns/import")
def import_hymns(body: TableUpload, context: LeaderRequest) -> HymnImportRead:
    return hymn_import.import_hymns(context.session, context.actor, body)


@router.patch("/hymns/{hymn_id}", status_code=HTTPStatus.NO_CONTENT)
def update_hymn(hymn_id: UUID, body: HymnPatch, context: LeaderRequest) -> None:
    hymns.update_hymn(context.session, hymn_id, body)


@router.delete("/hymns/{hymn_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_hymn(hymn_id: UUID, context: LeaderRequest) -> None:
    hymns.delete_hymn(context.session, hymn_id)
