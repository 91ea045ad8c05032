from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response

from councilbook.auth.dependencies import AdminRequest, LeaderRequest, MemberRequest
from councilbook.minutes import approval, service, transcripts
from councilbook.minutes.schemas import (
    DraftEntryBatchPatch,
    DraftEntryCreate,
    DraftEntryPatch,
    DraftEntryRead,
    SpeakerNameUpdate,
    TranscriptRead,
)

router = APIRouter(tags=["minutes"])


@router.get("/meetings/{meeting_id}/draft-entries")
def list_draft_entries(meeting_id: UUID, context: MemberRequest) -> list[DraftEntryRead]:
    return service.list_draft_entries(context.session, meeting_id)


@router.patch("/meetings/{meeting_id}/draft-entries", status_code=HTTPStatus.NO_CONTENT)
def review_draft_entries(meeting_id: UUID, body: DraftEntryBatchPatch, context: LeaderRequest) -> None:
    service.review_draft_entries(context.session, context.actor, meeting_id, body)


@router.post("/draft-entries", status_code=HTTPStatus.CREATED)
def create_draft_entry(body: DraftEntryCreate, context: MemberRequest) -> DraftEntryRead:
    return service.create_draft_entry(context.session, context.actor, body)


@router.patch("/draft-entries/{entry_id}")
def update_draft_entry(entry_id: UUID, body: DraftEntryPatch, context: MemberRequest) -> DraftEntryRead:
    return service.update_draft_entry(context.session, context.actor, entry_id, body)


@router.delete("/draft-entries/{entry_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_draft_entry(entry_id: UUID, context: MemberRequest) -> None:
    service.delete_draft_entry(context.session, context.actor, entry_id)


@router.post("/meetings/{meeting_id}/approve", status_code=HTTPStatus.NO_CONTENT)
def approve_minutes(meeting_id: UUID, context: LeaderRequest) -> None:
    approval.approve_minutes(context.session, context.actor, meeting_id)


@router.post("/meetings/{meeting_id}/reopen", status_code=HTTPStatus.NO_CONTENT)
def reopen_minutes(meeting_id: UUID, context: AdminRequest) -> None:
    approval.reopen_minutes(context.session, context.actor, meeting_id)


@router.get(
    "/meetings/{meeting_id}/transcripts",
    response_model=list[TranscriptRead],
    responses={HTTPStatus.NOT_MODIFIED: {"description": "The transcripts still match If-None-Match."}},
)
def list_transcripts(
    meeting_id: UUID,
    context: MemberRequest,
    response: Response,
    if_none_match: Annotated[str | None, Header(max_length=100)] = None,
) -> list[TranscriptRead] | Response:
    etag = transcripts.compute_transcripts_etag(context.session, meeting_id)
    if etag == if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": etag})
    response.headers["ETag"] = etag
    return transcripts.list_transcripts(context.session, meeting_id)


@router.put("/recordings/{recording_id}/speakers", status_code=HTTPStatus.NO_CONTENT)
def set_speaker_name(recording_id: UUID, body: SpeakerNameUpdate, context: LeaderRequest) -> None:
    transcripts.set_speaker_name(context.session, recording_id, body)
