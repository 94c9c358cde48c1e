from fastapi import FastAPI

from couplet.runtime import Runtime


def mount_admin_site(app: FastAPI, runtime: Runtime) -> None: ...
