export interface Activity {
  site: string;
  sites: string;
  things: string;
  verb: string;
  pastVerb: string;
}

export const ACTIVITIES: Activity[] = [
  ['depot', 'depots', 'parcels', 'deliver', 'delivered'],
  ['clinic', 'clinics', 'patients', 'treat', 'treated'],
  ['library', 'libraries', 'books', 'lend', 'lent'],
  ['cinema', 'cinemas', 'tickets', 'sell', 'sold'],
  ['bakery', 'bakeries', 'loaves', 'bake', 'baked'],
  ['ferry', 'ferries', 'passengers', 'carry', 'carried'],
  ['lab', 'labs', 'samples', 'test', 'tested'],
  ['canteen', 'canteens', 'meals', 'serve', 'served'],
  ['museum', 'museums', 'visitors', 'admit', 'admitted'],
  ['factory', 'factories', 'bicycles', 'build', 'built'],
  ['office', 'offices', 'calls', 'answer', 'answered'],
  ['pharmacy', 'pharmacies', 'prescriptions', 'dispense', 'dispensed'],
].map(([site, sites, things, verb, pastVerb]) => ({
  site,
  sites,
  things,
  verb,
  pastVerb,
}));

/** In alphabetical order. Neighbours look alike on purpose. */
export const TOWNS = [
  'Ashby Ashley Ashton',
  'Belford Belmont Belton',
  'Carlby Carlow Carlton',
  'Denby Denham Denton',
  'Halford Halsey Halton',
  'Kirkby Kirton',
  'Marden Marlow Marton',
  'Norbury Norley Norton',
  'Selby Selsey Selston',
  'Welby Welford Welton',
].flatMap(group => group.split(' '));

export interface Period {
  /** As a figure shows it: "Mon". */
  label: string;
  /** As a sentence names it: "Monday". */
  name: string;
}

export interface Calendar {
  noun: string;
  preposition: 'in' | 'on';
  periods: Period[];
}

function listPeriods(names: string, labelLength: number): Period[] {
  return names
    .split(' ')
    .map(name => ({ label: name.slice(0, labelLength), name }));
}

export const DAYS: Calendar = {
  noun: 'day',
  preposition: 'on',
  periods: listPeriods('Monday Tuesday Wednesday Thursday Friday Saturday', 3),
};
export const MONTHS: Calendar = {
  noun: 'month',
  preposition: 'in',
  periods: listPeriods(
    'January February March April May June July August September October November December',
    3,
  ),
};
export const YEARS: Calendar = {
  noun: 'year',
  preposition: 'in',
  periods: listPeriods('2016 2017 2018 2019 2020 2021 2022 2023 2024 2025', 4),
};
