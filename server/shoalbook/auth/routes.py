from apiflask import APIBlueprint

from shoalbook.auth import accounts
from shoalbook.auth.codes import consume_code, generate_code, store_code
from shoalbook.auth.mail import send_code
from shoalbook.auth.schemas import Account, AccountToken, AccountUpdate, CodeRequest, VerifyRequest
from shoalbook.auth.tokens import get_account_id, issue_token, require_token, revoke_current_session
from shoalbook.config import get_settings
from shoalbook.extensions import db, ping_database
from shoalbook.rate_limits import (
    enforce_rate_limit,
    enforce_refundable_rate_limit,
    get_client_address,
)

blueprint = APIBlueprint("auth", __name__, template_folder="templates")


@blueprint.post("/auth/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_code(body: CodeRequest) -> str:
    """Email a sign-in code."""
    settings = get_settings()
    address = get_client_address()
    code = generate_code()
    enforce_rate_limit(settings.rate_limit_code_burst_per_address, "code-burst", address)
    with (
        enforce_refundable_rate_limit(
            settings.rate_limit_code_per_address, "code-address", address
        ),
        enforce_refundable_rate_limit(settings.rate_limit_code_per_email, "code-email", body.email),
    ):
        # A code that cannot be stored must not be sent.
        ping_database()
        send_code(body.email, code)
    # Stored last: a refunded request must neither grant new guesses nor replace the earlier code.
    store_code(body.email, code)
    return ""


@blueprint.post("/auth/verify")
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(AccountToken)
def verify_code(body: VerifyRequest) -> AccountToken:
    """Exchange a code for a bearer token. The first sign-in creates the account."""
    limits = get_settings().rate_limit_verify_per_address
    with enforce_refundable_rate_limit(limits, "verify", get_client_address()):
        consume_code(body.email, body.code)
    account = accounts.upsert_account(body.email)
    token = issue_token(account.id)
    db.session.commit()
    return AccountToken(token=token, account=accounts.serialize_account(account))


@blueprint.delete("/auth/session")
@require_token
@blueprint.output({}, status_code=204)
def delete_session() -> str:
    """Revoke the caller's token."""
    revoke_current_session()
    return ""


@blueprint.get("/account")
@require_token
@blueprint.output(Account)
def get_account() -> Account:
    """Get the account and its public page settings."""
    return accounts.serialize_account(accounts.load_account(get_account_id()))


@blueprint.patch("/account")
@require_token
@blueprint.input(AccountUpdate, arg_name="body")
@blueprint.output(Account)
def update_account(body: AccountUpdate) -> Account:
    """Change the public page settings."""
    return accounts.serialize_account(accounts.update_account(get_account_id(), body))


@blueprint.delete("/account")
@require_token
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Delete the account with its listings, photos and tokens."""
    accounts.delete_account(get_account_id())
    return ""
