from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from couplet.linguistics.languages import NativeLanguage
from couplet.schemas import ApiModel
from couplet.users.schemas import Account, Profile

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: Email
    interface_lang: NativeLanguage


class CodeVerification(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    profile: Profile


class SessionToken(ApiModel):
    token: str


class SignIn(Account):
    token: str
