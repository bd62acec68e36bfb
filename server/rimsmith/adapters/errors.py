from rimsmith.core.errors import UnavailableError


class DeliveryError(UnavailableError):
    """An outside service did not accept a message."""

    code = "delivery_failed"
