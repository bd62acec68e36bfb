from rimsmith.core.errors import RuleViolationError


class AlreadyInCallError(RuleViolationError):
    code = "already_in_call"


class CallFullError(RuleViolationError):
    code = "call_full"


class CallInProgressError(RuleViolationError):
    code = "call_in_progress"


class NoCalleesError(RuleViolationError):
    code = "nobody_to_call"
