from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.core.errors import NotVisibleError
from councilbook.organizations.models import Organization


def lock_organization(session: Session, org_id: UUID) -> Organization:
    """Serializes changes of membership. It needs an owner or admin session, and precedes other locks."""
    organization = session.get(
        Organization, org_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if organization is None:
        raise NotVisibleError(f"Organization {org_id} is not visible")
    return organization
