export const getTodayCard = page => page.getByTestId('today');
export const getTasks = page => page.getByTestId('task');
export const getDailyTask = page =>
  getTasks(page).filter({
    hasText: /^(Daily drill|Review your wrong answers)/,
  });

/** Call on Adjust plan. */
export function toggleWeekday(page, groupName, weekdayName) {
  return page
    .getByRole('group', { name: groupName })
    .getByRole('checkbox', { name: weekdayName })
    .click();
}
