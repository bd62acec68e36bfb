from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, StringConstraints, TypeAdapter

from rimsmith.core.schemas import ApiModel, Email, Phone


class SignInMethod(StrEnum):
    """Each value is also the name of the Account column that holds the identifier."""

    PHONE = "phone"
    EMAIL = "email"


IDENTIFIER_ADAPTERS: dict[SignInMethod, TypeAdapter[str]] = {
    SignInMethod.PHONE: TypeAdapter(Phone),
    SignInMethod.EMAIL: TypeAdapter(Email),
}


def get_sign_in_method(identifier: str) -> SignInMethod:
    return SignInMethod.EMAIL if "@" in identifier else SignInMethod.PHONE


def validate_identifier(identifier: str) -> str:
    return IDENTIFIER_ADAPTERS[get_sign_in_method(identifier)].validate_python(identifier)


Identifier = Annotated[str, StringConstraints(max_length=254), AfterValidator(validate_identifier)]


class SignInMethods(ApiModel):
    methods: list[SignInMethod]


class CodeRequest(ApiModel):
    identifier: Identifier


class CodeSent(ApiModel):
    resend_after_seconds: int


class CodeVerification(CodeRequest):
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
