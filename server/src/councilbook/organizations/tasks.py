from uuid import UUID

from sqlalchemy import select

from councilbook.core.clock import get_local_date
from councilbook.core.mailer import Mail
from councilbook.jobs.runner import JobContext, JobType
from councilbook.organizations.invites import INVITE_MAIL_JOB, IS_OPEN, build_invite_read
from councilbook.organizations.models import Invite, Organization


def send_invite_mail(context: JobContext) -> None:
    runtime = context.runtime
    with context.begin_transaction() as session:
        invite = session.scalar(
            select(Invite).where(Invite.id == UUID(context.job.payload["invite_id"]), IS_OPEN)
        )
        if invite is None or invite.email is None:
            return
        organization = session.get_one(Organization, invite.org_id)
    body = runtime.services.templates.get_template("invite.txt").render(
        organization_name=organization.name,
        invite=build_invite_read(runtime, invite),
        expiry_date=get_local_date(organization.time_zone, invite.expires_at),
    )
    runtime.services.mailer.send_mail(Mail(invite.email, "You're invited to Councilbook", body))


JOB_TYPES = [JobType(INVITE_MAIL_JOB, send_invite_mail)]
