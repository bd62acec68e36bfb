from rimsmith.core.schemas import Id, PeriodQuery


class ExportQuery(PeriodQuery):
    branch_id: Id | None = None
