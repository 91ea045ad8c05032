from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from councilbook.action_items import queries, service
from councilbook.action_items.schemas import (
    ActionItemCounts,
    ActionItemCreate,
    ActionItemPatch,
    ActionItemQuery,
    ActionItemRead,
    CommentCreate,
    CommentPatch,
    CommentQuery,
    CommentRead,
)
from councilbook.auth.dependencies import MemberRequest
from councilbook.core.pagination import Page

router = APIRouter(tags=["action_items"])


@router.get("/action-items")
def list_action_items(
    query: Annotated[ActionItemQuery, Query()], context: MemberRequest
) -> Page[ActionItemRead]:
    return queries.list_action_items(context.session, context.actor, query)


@router.get("/action-items/counts")
def count_action_items(context: MemberRequest) -> ActionItemCounts:
    return queries.count_action_items(context.session, context.actor)


@router.post("/action-items", status_code=HTTPStatus.CREATED)
def create_action_item(body: ActionItemCreate, context: MemberRequest) -> ActionItemRead:
    service.create_action_item(context.session, context.actor, body)
    return queries.get_action_item(context.session, context.actor, body.id)


@router.get("/action-items/{action_item_id}")
def get_action_item(action_item_id: UUID, context: MemberRequest) -> ActionItemRead:
    return queries.get_action_item(context.session, context.actor, action_item_id)


@router.patch("/action-items/{action_item_id}")
def update_action_item(action_item_id: UUID, body: ActionItemPatch, context: MemberRequest) -> ActionItemRead:
    service.update_action_item(context.session, context.actor, action_item_id, body)
    return queries.get_action_item(context.session, context.actor, action_item_id)


@router.get("/comments")
def list_comments(query: Annotated[CommentQuery, Query()], context: MemberRequest) -> Page[CommentRead]:
    return service.list_comments(context.session, query)


@router.post("/comments", status_code=HTTPStatus.CREATED)
def create_comment(body: CommentCreate, context: MemberRequest) -> CommentRead:
    return service.create_comment(context.session, context.actor, body)


@router.patch("/comments/{comment_id}")
def update_comment(comment_id: UUID, body: CommentPatch, context: MemberRequest) -> CommentRead:
    return service.update_comment(context.session, comment_id, body)


@router.delete("/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_comment(comment_id: UUID, context: MemberRequest) -> None:
    service.delete_comment(context.session, comment_id)
