from sqlalchemy import Enum, Numeric, Text, case, func, select, tuple_, type_coerce
from sqlalchemy.orm import aliased

from kilotill.core.models import list_enum_values
from kilotill.core.translation import Translation
from kilotill.exports import texts
from kilotill.exports.tables import ExportColumn, ExportTable, select_columns
from kilotill.exports.texts import ShiftStatus
from kilotill.members.models import Member
from kilotill.reports.expressions import build_sum
from kilotill.reports.periods import Grouping, split_period
from kilotill.reports.scope import ReportScope, build_period_table
from kilotill.stores.models import Store
from kilotill.time_entries.flags import build_counted_condition, build_flagged_condition
from kilotill.time_entries.models import TimeEntry, TimeEntryEdit

SHIFT_STATUS_TYPE = Enum(ShiftStatus, native_enum=False, values_callable=list_enum_values)


def build_hours_export(scope: ReportScope) -> ExportTable:
    """Build a row per shift, repeated for each further edit, by employee and month.

    Only a shift's first row has its duration, and only the last row of an employee's month has
    the month's total, so every column can be summed.
    """
    months = build_period_table(split_period(scope.period, Grouping.MONTH), scope.time_zone)
    editor, old_store = aliased(Member), aliased(Store)
    status = case(
        (build_flagged_condition(), ShiftStatus.FLAGGED.value),
        (build_counted_condition(), ShiftStatus.COUNTED.value),
        else_=ShiftStatus.OPEN.value,
    )
    row_order = (TimeEntry.clock_in, TimeEntry.id, TimeEntryEdit.at, TimeEntryEdit.id)
    employee_month = (TimeEntry.member_id, months.c.from_date)
    is_first_of_shift = func.row_number().over(partition_by=TimeEntry.id, order_by=row_order) == 1
    next_id = func.lead(TimeEntry.id).over(partition_by=employee_month, order_by=row_order)
    minutes = case((is_first_of_shift & build_counted_condition(), TimeEntry.minutes))

    is_in_month = (TimeEntry.clock_in >= months.c.start_at) & (TimeEntry.clock_in < months.c.end_at)
    is_in_scope = (TimeEntry.business_id == scope.business_id) & scope.build_condition(
        TimeEntry.store_id, TimeEntry.clock_in
    )
    month_sums = (
        select(
            *employee_month,
            build_sum(case((build_counted_condition(), TimeEntry.minutes))).label("minutes"),
        )
        .join_from(TimeEntry, months, is_in_month)
        .where(is_in_scope)
        .group_by(*employee_month)
        .subquery()
    )
    month_minutes = case((next_id.is_(None), month_sums.c.minutes))

    columns: list[ExportColumn] = [
        (texts.EMPLOYEE, Member.name),
        (
            Translation(en="Month", es="Mes"),
            func.to_char(months.c.from_date, "YYYY-MM", type_=Text),
        ),
        (texts.STORE, Store.name),
        (Translation(en="Clock in", es="Entrada"), TimeEntry.clock_in),
        (Translation(en="Clock out", es="Salida"), TimeEntry.clock_out),
        (texts.STATUS, type_coerce(status, SHIFT_STATUS_TYPE)),
        (Translation(en="Minutes", es="Minutos"), minutes),
        (Translation(en="Hours", es="Horas"), func.round(minutes / 60, 2, type_=Numeric)),
        (
            Translation(en="Hours in the month", es="Horas del mes"),
            func.round(month_minutes / 60, 2, type_=Numeric),
        ),
        (Translation(en="Edited", es="Corregido"), TimeEntryEdit.at),
        (Translation(en="Edited by", es="Corregido por"), editor.name),
        (Translation(en="Reason", es="Motivo"), TimeEntryEdit.reason),
        (Translation(en="Previous clock in", es="Entrada anterior"), TimeEntryEdit.old_clock_in),
        (Translation(en="Previous clock out", es="Salida anterior"), TimeEntryEdit.old_clock_out),
        (Translation(en="Previous store", es="Tienda anterior"), old_store.name),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .join_from(TimeEntry, months, is_in_month)
        .join(
            month_sums,
            tuple_(month_sums.c.member_id, month_sums.c.from_date) == tuple_(*employee_month),
        )
        .join(Member, Member.id == TimeEntry.member_id)
        .join(Store, Store.id == TimeEntry.store_id)
        .outerjoin(TimeEntryEdit, TimeEntryEdit.time_entry_id == TimeEntry.id)
        .outerjoin(editor, editor.id == TimeEntryEdit.editor_id)
        .outerjoin(old_store, old_store.id == TimeEntryEdit.old_store_id)
        .where(is_in_scope)
        .order_by(Member.name, Member.id, *row_order),
    )
