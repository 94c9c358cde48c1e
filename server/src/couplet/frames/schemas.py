from pydantic import Field

from couplet.schemas import ApiModel


class UploadedFrame(ApiModel):
    frame_url: str = Field(description="A path below the API's base URL, which only the uploader can read.")
