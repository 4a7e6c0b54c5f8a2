from celery import shared_task
from sqlalchemy import delete, func

from shoalbook.auth.models import AccountSession, SignInCode
from shoalbook.extensions import db


@shared_task
def delete_expired_credentials() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < func.now()))
    db.session.execute(delete(AccountSession).where(AccountSession.expires_at < func.now()))
    db.session.commit()
