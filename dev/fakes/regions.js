export const US_REGION = {
  locale: 'en-US',
  unitSystem: 'imperial',
  currencyCode: 'USD',
  uses24HourClock: false,
  isMonthFirst: true,
  firstWeekday: 0,
};

export const GERMAN_REGION = {
  locale: 'de-DE',
  unitSystem: 'metric',
  currencyCode: 'EUR',
  uses24HourClock: true,
  isMonthFirst: false,
  firstWeekday: 1,
};
