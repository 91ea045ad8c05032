import uuid

import pytest

from dev.factories import insert_action_item
from tests.support.api_user import get_error
from tests.support.query_count import count_queries


@pytest.fixture
def item(session, assignee, bishop):
    return insert_action_item(session, assignee.member, bishop.member)


def post_comment(user, item, body="Left a message", *, headers=None, **fields):
    comment = {"id": str(uuid.uuid4()), "actionItemId": str(item.id), "body": body, **fields}
    return user.post("/comments", json=comment, headers=headers)


def list_bodies(user, item):
    return [comment["body"] for comment in user.get(f"/comments?actionItemId={item.id}").json()["items"]]


def test_comments_are_ordered_by_the_time_they_were_written(assignee, bishop, item):
    post_comment(bishop, item, "online")
    post_comment(assignee, item, "offline", createdAt="2020-01-01T00:00:00Z")
    assert list_bodies(bishop, item) == ["online", "offline"]


def test_item_counts_its_comments(assignee, item):
    post_comment(assignee, item)
    assert assignee.get(f"/action-items/{item.id}").json()["commentCount"] == 1


def test_replayed_comment_is_stored_once(assignee, item):
    headers = {"Idempotency-Key": str(uuid.uuid4())}
    post_comment(assignee, item, headers=headers)
    post_comment(assignee, item, headers=headers)
    assert list_bodies(assignee, item) == ["Left a message"]


def test_blank_comment_is_refused(assignee, item):
    assert get_error(post_comment(assignee, item, " ")) == (422, "invalid_input")


def test_hidden_item_takes_no_comment(president, item):
    assert get_error(post_comment(president, item)) == (403, "not_visible")


def test_comments_of_a_hidden_item_are_not_listed(president, item):
    assert get_error(president.get(f"/comments?actionItemId={item.id}")) == (403, "not_visible")


def test_author_edits_their_comment(assignee, item):
    comment_id = post_comment(assignee, item).json()["id"]
    assignee.patch(f"/comments/{comment_id}", json={"body": "Booked"})
    assert list_bodies(assignee, item) == ["Booked"]


def test_author_deletes_their_comment(assignee, item):
    assignee.delete(f"/comments/{post_comment(assignee, item).json()['id']}")
    assert list_bodies(assignee, item) == []


def test_another_member_cannot_delete_a_comment(assignee, bishop, item):
    comment_id = post_comment(assignee, item).json()["id"]
    assert get_error(bishop.delete(f"/comments/{comment_id}")) == (403, "forbidden")


@pytest.mark.parametrize("path", ["/comments?actionItemId={}", "/action-items/{}"])
def test_query_count_is_independent_of_the_comment_count(runtime, assignee, bishop, item, path):
    post_comment(bishop, item)
    expected = count_queries(runtime, lambda: bishop.get(path.format(item.id)))
    for _ in range(5):
        post_comment(assignee, item)
    assert count_queries(runtime, lambda: bishop.get(path.format(item.id))) == expected
