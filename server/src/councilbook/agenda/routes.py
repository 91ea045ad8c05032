from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response
from fastapi.concurrency import run_in_threadpool

from councilbook.agenda import polling, service
from councilbook.agenda.schemas import (
    AgendaItemCreate,
    AgendaItemMove,
    AgendaItemPatch,
    AgendaItemRead,
    AgendaRead,
)
from councilbook.auth.dependencies import BearerCredentials, MemberRequest, get_auth_session_id
from councilbook.http.dependencies import get_runtime

router = APIRouter(tags=["agenda"])


@router.get(
    "/meetings/{meeting_id}/agenda",
    response_model=AgendaRead,
    responses={HTTPStatus.NOT_MODIFIED.value: {"description": "The agenda matches If-None-Match"}},
)
async def get_agenda(
    meeting_id: UUID,
    request: Request,
    credentials: BearerCredentials,
    if_none_match: Annotated[str | None, Header(max_length=100)] = None,
) -> Response:
    # Resolving `MemberRequest` and its dependencies would cost more than an unchanged poll itself.
    runtime = await get_runtime(request)
    auth_session_id = await get_auth_session_id(runtime, credentials)
    async with request.app.state.connection_semaphore:
        agenda = await run_in_threadpool(
            polling.poll_agenda,
            runtime,
            auth_session_id=auth_session_id,
            meeting_id=meeting_id,
            etag=if_none_match,
        )
    if agenda is None:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": str(if_none_match)})
    return Response(
        agenda.model_dump_json(by_alias=True),
        media_type="application/json",
        headers={"ETag": polling.build_etag(agenda.meeting.revision)},
    )


@router.post("/agenda-items", status_code=HTTPStatus.CREATED)
def create_agenda_item(body: AgendaItemCreate, context: MemberRequest) -> AgendaItemRead:
    return AgendaItemRead.model_validate(service.create_item(context.session, context.actor, body))


@router.patch("/agenda-items/{item_id}")
def update_agenda_item(item_id: UUID, body: AgendaItemPatch, context: MemberRequest) -> AgendaItemRead:
    return AgendaItemRead.model_validate(service.update_item(context.session, context.actor, item_id, body))


@router.delete("/agenda-items/{item_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_agenda_item(item_id: UUID, context: MemberRequest) -> None:
    service.delete_item(context.session, context.actor, item_id)


@router.post("/agenda-items/{item_id}/restore", status_code=HTTPStatus.NO_CONTENT)
def restore_agenda_item(item_id: UUID, context: MemberRequest) -> None:
    service.restore_item(context.session, context.actor, item_id)


@router.post("/agenda-items/{item_id}/move", status_code=HTTPStatus.NO_CONTENT)
def move_agenda_item(item_id: UUID, body: AgendaItemMove, context: MemberRequest) -> None:
    service.move_item(context.session, context.actor, item_id, after_item_id=body.after_item_id)
