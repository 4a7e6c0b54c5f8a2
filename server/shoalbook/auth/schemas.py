from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StrictBool

from shoalbook.schemas import SINGLE_LINE_PATTERN, ApiModel


def normalize_email(email: str) -> str:
    if not email.rpartition("@")[0].isascii():
        raise ValueError("the part before the @ must be ASCII")
    return email.lower()


EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class Account(ApiModel):
    id: str
    email: str
    shop_name: str
    contact_line: str
    shop_enabled: bool
    shop_url: str | None = Field(description="Null until the public page is first enabled.")


class AccountUpdate(ApiModel):
    """An absent or null field keeps its value."""

    shop_name: str | None = Field(None, max_length=60, pattern=SINGLE_LINE_PATTERN)
    contact_line: str | None = Field(None, max_length=200, pattern=SINGLE_LINE_PATTERN)
    shop_enabled: StrictBool | None = None


class AccountToken(ApiModel):
    token: str
    account: Account
