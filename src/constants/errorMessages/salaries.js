export const SALARY_ERROR_MESSAGES = {
  salary_paid: 'This salary is already paid, so it can’t be changed.',
  salary_changed: 'This salary has changed since you opened it. Check the new total.',
  future_salary: 'A salary can’t be paid before its month begins.',
  negative_salary: 'The deductions are more than the pay. Remove one first.',
  adjustment_limit: 'A month can have up to 50 bonuses and deductions.',
  deduction_limit: 'That is more than this month’s total',
};
