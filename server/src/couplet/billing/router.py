from fastapi import APIRouter

from couplet.auth.dependencies import DetachedUser
from couplet.billing import service
from couplet.billing.schemas import Entitlement, ReceiptRequest
from couplet.dependencies import CurrentRuntime
from couplet.errors import ConflictError

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/receipts")
def submit_receipt(request: ReceiptRequest, user: DetachedUser, runtime: CurrentRuntime) -> Entitlement:
    verifier = runtime.providers.receipt_verifier
    if verifier is None:
        raise ConflictError("purchases_unavailable", "No receipt verifier is configured")
    purchase = verifier.verify_receipt(request.receipt)
    with runtime.create_session.begin() as session:
        service.record_purchase(session, user.id, purchase)
        return service.get_entitlement(session, user.id, runtime.get_now())
