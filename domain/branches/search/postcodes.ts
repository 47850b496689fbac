import type { Branch } from '../model';
import { type Place, spotAt } from '../places/names';
import { centresOf, type Postcode, wholeDistrict } from '../places/postcodes';
import { pointOf } from './nearest';
import type { Network } from './network';

/** Where a postcode is, as closely as we know, and the branches that go first whatever the miles. */
export function placeOfPostcode(
  typed: Postcode,
  network: Network,
): { place: Place; leading: Branch[] } | null {
  const { area, district, inward } = typed;
  const inArea = network.postcodesByArea()[area] ?? [];
  const branchesWhere = (fits: (postcode: Postcode) => boolean) =>
    inArea.filter(fits).map(({ branch }) => branch);
  const firstPointOf = ([first]: Branch[]) => (first ? pointOf(first) : null);
  const centres = centresOf(typed);
  const whole = `${district} ${inward}`;

  const own = branchesWhere(each => each.district === district && each.inward === inward);
  if (inward && own.length > 0) return { place: spotAt(firstPointOf(own), whole), leading: own };
  if (centres.sector) return { place: spotAt(centres.sector, whole), leading: [] };

  // The table lacks Northern Ireland and the islands, so there the branches stand in for it.
  const inDistrict = branchesWhere(each =>
    [each.district, wholeDistrict(each.district)].includes(district),
  );
  if (centres.district || inDistrict.length > 0) {
    return {
      place: spotAt(centres.district ?? firstPointOf(inDistrict), `the ${district} district`),
      leading: inward && centres.district ? [] : inDistrict,
    };
  }
  const point = centres.area ?? firstPointOf(branchesWhere(() => true));
  return point && { place: spotAt(point, `the middle of the ${area} postcode area`), leading: [] };
}
