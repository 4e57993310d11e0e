export const getTodayCard = page => page.getByTestId('today');
export const getTasks = page => page.getByTestId('task');

/** Call on Adjust plan. */
export function toggleWeekday(page, groupName, weekdayName) {
  return page
    .getByRole('group', { name: groupName })
    .getByRole('checkbox', { name: weekdayName })
    .click();
}
