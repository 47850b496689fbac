import once from 'lodash-es/once';
import { mainPlaces, villagesLike } from '../../domain/branches/places/gazetteer';
import { unpackCentres } from '../../domain/branches/places/packing';
import postcodes from '../../domain/branches/places/postcodes.json';
import { nearestTo } from '../../domain/branches/search/nearest';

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
export const allPlaces = () =>
  [mainPlaces(), ...[...'abcdefghijklmnopqrstuvwxyz'].map(villagesLike)]
    .flatMap(({ all }) => all.flatMap(({ place, isOwn }) => (isOwn ? place : [])))
    .sort((a, b) => b.size - a.size);

/** Every postcode sector, as `{ postcode, point }`. */
export const allSectors = once(() =>
  Object.entries(postcodes).flatMap(([area, packed]) =>
    [...unpackCentres(packed)].flatMap(([code, point]) =>
      code.includes(' ') ? { postcode: area + code, point } : [],
    ),
  ),
);

const sectorAt = point => nearestTo(point, allSectors(), () => true, 1)[0].branch.postcode;

/** `count` entries in the largest towns, some of which have several. */
export function manyEntries(count) {
  const towns = allPlaces().slice(0, count * 0.6);
  return Array.from({ length: count }, (_, n) => {
    const { name, point } = towns[n % towns.length];
    return entryWith({
      Identification: `b${n}`,
      Name: 'Alder Bank',
      postal: {
        BuildingNumber: String(n + 1),
        TownName: name,
        PostCode: `${sectorAt(point)}AB`,
        GeoLocation: at(point[0] + (n % 7) / 1000, point[1]),
      },
    });
  });
}

export const largeFile = count => fileOf(manyEntries(count));
