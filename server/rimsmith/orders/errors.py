from rimsmith.core.errors import RuleViolationError


class OrderClosedError(RuleViolationError):
    code = "order_closed"


class VersionConflictError(RuleViolationError):
    code = "version_conflict"


class StageConflictError(RuleViolationError):
    code = "stage_conflict"


class InvalidTransitionError(RuleViolationError):
    code = "invalid_transition"


class UnpaidBalanceError(RuleViolationError):
    code = "unpaid_balance"


class PointsLimitError(RuleViolationError):
    code = "points_limit"


class TechnicianUnavailableError(RuleViolationError):
    code = "technician_unavailable"
