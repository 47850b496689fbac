import { everyPlace } from '../../domain/branches/places/gazetteer';

export const WORKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

/** `Day` for these days, each with these [opening, closing] times. */
export const daysOf = (names, ...times) =>
  names.map(Name => ({
    Name,
    OpeningHours: times.map(([OpeningTime, ClosingTime]) => ({ OpeningTime, ClosingTime })),
  }));

export const at = (Latitude, Longitude) => ({ GeographicCoordinates: { Latitude, Longitude } });

/** A tidy entry for Rhyl, open 9:30am to 4:30pm on weekdays. */
export function entryWith({ days, special, postal, ...fields } = {}) {
  return {
    Identification: 'rhyl',
    Name: 'Rhyl',
    Type: 'Physical',
    Availability: {
      StandardAvailability: { Day: days ?? daysOf(WORKDAYS, ['09:30', '16:30']) },
      NonStandardAvailability: special,
    },
    PostalAddress: {
      BuildingNumber: '14',
      StreetName: 'Market Street',
      TownName: 'Rhyl',
      PostCode: 'LL18 1AA',
      GeoLocation: at('53.319', '-3.492'),
      ...postal,
    },
    ...fields,
  };
}

export const fileOf = (entries, BrandName = 'Alder Bank') =>
  JSON.stringify({ data: [{ Brand: [{ BrandName, Branch: entries }] }] });

/** Largest first. */
export const allPlaces = () => [...everyPlace()].sort((a, b) => b.weight - a.weight);

/** A file of `count` branches in the largest towns, some of which have several. */
export function largeFile(count) {
  const towns = allPlaces().slice(0, count * 0.6);
  return fileOf(
    Array.from({ length: count }, (_, n) => {
      const { name, county, point } = towns[n % towns.length];
      const area = county
        .replace(/[^a-z]/gi, '')
        .slice(0, 2)
        .toUpperCase();
      return entryWith({
        Identification: `b${n}`,
        Name: 'Alder Bank',
        postal: {
          BuildingNumber: String(n + 1),
          TownName: name,
          PostCode: `${area}${(n % 40) + 1} ${n % 9}AB`,
          GeoLocation: at(point[0] + (n % 7) / 1000, point[1]),
        },
      });
    }),
  );
}
