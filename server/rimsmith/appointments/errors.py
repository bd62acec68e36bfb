from rimsmith.core.errors import RuleViolationError


class SlotUnavailableError(RuleViolationError):
    code = "slot_unavailable"

    def __init__(self, message: str, field_error_code: str = code) -> None:
        super().__init__(message, fields={"start": field_error_code})


class BookingLimitError(RuleViolationError):
    code = "booking_limit"


class CancellationTooLateError(RuleViolationError):
    code = "cancellation_too_late"


class AppointmentConvertedError(RuleViolationError):
    code = "appointment_converted"


class ServiceArchivedError(RuleViolationError):
    code = "service_archived"


class BookingsAffectedError(RuleViolationError):
    code = "bookings_affected"
