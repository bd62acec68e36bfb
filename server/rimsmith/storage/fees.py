from datetime import date


def count_billed_months(check_in_date: date, release_date: date) -> int:
    """Return the calendar months since check_in_date; a started month is billed in full."""
    year_difference = release_date.year - check_in_date.year
    month_count = year_difference * 12 + release_date.month - check_in_date.month
    if release_date.day > check_in_date.day:
        month_count += 1
    return max(0, month_count)
