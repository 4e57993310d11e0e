import type { ChoiceDraft } from '../choices';
import type { Forms } from '../forms';
import { createUnitFormatter, formatMinutes, formatText } from '../quantities';
import { type Rng, sampleItem, sampleItems, sampleNumber } from '../random';
import { crossMistakes } from './mistakes';

const VEHICLES = ['coach', 'van', 'train', 'lorry', 'car'];
const MINUTES_BY_LEVEL = [
  [10, 15, 20, 30],
  [12, 40, 45, 90],
  [24, 36, 50, 75, 80],
  [48, 70, 100, 105, 135],
];
/** Pairs of speeds whose harmonic mean is a whole number, each with a distance that both divide. */
const RETURN_TRIPS = [
  [20, 30, 60],
  [30, 60, 60],
  [40, 60, 120],
  [20, 60, 60],
  [30, 45, 90],
  [60, 90, 180],
  [30, 70, 210],
  [50, 75, 150],
  [45, 90, 90],
  [60, 100, 300],
  [20, 80, 80],
];

/** Reads 1 h 45 min as 1.45 hours. */
function misreadAsHours(minutes: number): number {
  return Math.floor(minutes / 60) + (minutes % 60) / 100;
}

/** Reads 1.75 hours as 1 h 75 min. */
function misreadAsMinutes(hours: number): number {
  return Math.floor(hours) * 60 + (hours % 1) * 100;
}

function formatTimeOfDay(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Samples a journey made of equal intervals that divide an hour, each of a whole number of km. */
function sampleJourney(rng: Rng, minuteOptions: number[]) {
  const minutes = sampleItem(rng, minuteOptions);
  const interval =
    [30, 20, 15, 12].find(length => minutes % length === 0) ?? 10;
  const intervalDistance = sampleNumber(
    rng,
    Math.ceil(0.6 * interval),
    1.6 * interval,
  );
  return {
    vehicle: sampleItem(rng, VEHICLES),
    minutes,
    interval,
    intervalDistance,
    intervalCount: minutes / interval,
    intervalsPerHour: 60 / interval,
    speed: (intervalDistance * 60) / interval,
    distance: (intervalDistance * minutes) / interval,
  };
}

export const SPEED_AND_TIME_FORMS: Forms<ChoiceDraft> = {
  distance: {
    levels: [1, 2, 3, 4],
    create(rng, level) {
      const trip = sampleJourney(rng, MINUTES_BY_LEVEL[level - 1]);
      const time = formatMinutes(trip.minutes);
      const scaling =
        trip.intervalCount > 1
          ? ` Then ${trip.intervalDistance} × ${trip.intervalCount} = ${trip.distance}.`
          : '';
      return {
        stem: `How far does a ${trip.vehicle} go in ${time} at ${trip.speed} km/h?`,
        explanation: `${trip.interval} min is 1/${trip.intervalsPerHour} of an hour, which covers ${trip.speed} ÷ ${trip.intervalsPerHour} = ${trip.intervalDistance} km.${scaling}`,
        format: createUnitFormatter('km'),
        candidateSets: crossMistakes({
          operand: trip.speed,
          slipSize: trip.intervalsPerHour,
          method: speed => (speed * trip.minutes) / 60,
          wrongMethods: {
            [formatText`That treats ${time} as ${misreadAsHours(trip.minutes)} hours.`]:
              speed => speed * misreadAsHours(trip.minutes),
            'That divides by the time instead of multiplying.': speed =>
              (speed * 60) / trip.minutes,
          },
        }),
      };
    },
  },
  speed: {
    levels: [2, 3, 4, 5],
    create(rng, level) {
      const trip = sampleJourney(rng, MINUTES_BY_LEVEL[level - 2]);
      const time = formatMinutes(trip.minutes);
      const scaling =
        trip.intervalCount > 1
          ? `In ${trip.interval} min it covers ${trip.distance} ÷ ${trip.intervalCount} = ${trip.intervalDistance} km. `
          : '';
      return {
        stem: `A ${trip.vehicle} covers ${trip.distance} km in ${time}. What is its average speed?`,
        explanation: `${scaling}An hour is ${trip.intervalsPerHour} lots of ${trip.interval} min: ${trip.intervalDistance} × ${trip.intervalsPerHour} = ${trip.speed}.`,
        format: createUnitFormatter('km/h'),
        candidateSets: crossMistakes({
          operand: trip.distance,
          slipSize: trip.intervalCount,
          method: distance => (distance * 60) / trip.minutes,
          wrongMethods: {
            [formatText`That treats ${time} as ${misreadAsHours(trip.minutes)} hours.`]:
              distance => distance / misreadAsHours(trip.minutes),
            'That multiplies by the time instead of dividing.': distance =>
              (distance * trip.minutes) / 60,
          },
        }),
      };
    },
  },
  journeyTime: {
    levels: [3, 4, 5],
    create(rng, level) {
      const trip = sampleJourney(rng, MINUTES_BY_LEVEL[level - 2]);
      return {
        stem: `How long does a ${trip.vehicle} take to go ${trip.distance} km at ${trip.speed} km/h?`,
        explanation: `Time is distance over speed. ${trip.distance}/${trip.speed} cancels by ${trip.intervalDistance} to ${trip.intervalCount}/${trip.intervalsPerHour} of an hour, which is ${formatMinutes(trip.minutes)}.`,
        format: formatMinutes,
        candidateSets: crossMistakes({
          operand: trip.minutes,
          slipSize: trip.interval === 12 ? 6 : 5,
          method: minutes => minutes,
          wrongMethods: {
            'That divides the speed by the distance.': minutes =>
              3600 / minutes,
            'That reads the decimal part of an hour as minutes.': minutes =>
              misreadAsMinutes(minutes / 60),
          },
        }),
      };
    },
  },
  decimalHours: {
    levels: [1, 2],
    create(rng, level) {
      const wholeHours = sampleNumber(rng, 1, 2 * level);
      const tenths = sampleNumber(rng, 2, 8);
      const hours = wholeHours + tenths / 10;
      return {
        stem: formatText`What is ${hours} hours in minutes?`,
        explanation: formatText`0.1 of an hour is 6 minutes, so ${tenths / 10} is ${tenths * 6}. Then ${wholeHours * 60} + ${tenths * 6} = ${hours * 60}.`,
        format: createUnitFormatter('min'),
        candidateSets: crossMistakes({
          operand: hours,
          slipSize: 0.1,
          method: time => time * 60,
          wrongMethods: {
            [`That reads ${tenths / 10} of an hour as ${tenths * 10} minutes.`]:
              misreadAsMinutes,
            [`That reads ${tenths / 10} of an hour as ${tenths} minutes.`]:
              time => wholeHours * 60 + (time - wholeHours) * 10,
          },
        }),
      };
    },
  },
  timetable: {
    levels: [1, 2, 3],
    create(rng, level) {
      const step = level === 1 ? 5 : 1;
      const nextHour = 60 * sampleNumber(rng, 7, 19);
      const minutesBefore = sampleNumber(rng, 5, 25, step);
      const minutesAfter =
        60 * sampleNumber(rng, 1, level) + sampleNumber(rng, 5, 30, step);
      const duration = minutesBefore + minutesAfter;
      return {
        stem: `A ${sampleItem(rng, ['train', 'coach', 'ferry'])} leaves at ${formatTimeOfDay(nextHour - minutesBefore)} and arrives at ${formatTimeOfDay(nextHour + minutesAfter)}. How long is the journey?`,
        explanation: `Count on: ${minutesBefore} min to ${formatTimeOfDay(nextHour)}, then ${formatMinutes(minutesAfter)} more. That makes ${formatMinutes(duration)}.`,
        format: formatMinutes,
        candidateSets: crossMistakes({
          operand: duration,
          slipSize: 10,
          method: minutes => minutes,
          wrongMethods: {
            'That subtracts as if an hour had 100 minutes.': minutes =>
              minutes + 40,
            'That counts an hour too many.': minutes => minutes + 60,
            'That counts an hour too few.': minutes => minutes - 60,
          },
        }),
      };
    },
  },
  returnSpeed: {
    levels: [5],
    create(rng) {
      const [slowSpeed, fastSpeed, distance] = sampleItem(rng, RETURN_TRIPS);
      const [outSpeed, backSpeed] = sampleItems(rng, [slowSpeed, fastSpeed], 2);
      const hours = distance / outSpeed + distance / backSpeed;
      const average = (2 * distance) / hours;
      const excess = (outSpeed + backSpeed) / 2 - average;
      return {
        stem: `A ${sampleItem(rng, ['van', 'car', 'minibus'])} goes ${distance} km at ${outSpeed} km/h and returns the same way at ${backSpeed} km/h. What is its overall average speed?`,
        explanation: `Divide the total distance by the total time. The two legs take ${distance / outSpeed} + ${distance / backSpeed} = ${hours} hours, and ${2 * distance} ÷ ${hours} = ${average}.`,
        format: createUnitFormatter('km/h'),
        candidateSets: crossMistakes({
          operand: average,
          slipSize: 4,
          method: speed => speed,
          wrongMethods: {
            'That averages the speeds, but more time is spent at the slower one.':
              speed => speed + excess,
            'That counts the distance only one way.': speed => speed / 2,
          },
        }),
      };
    },
  },
};
