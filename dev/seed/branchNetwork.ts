// A fictional network. The towns and postcode districts are real, and everything else is made up.
import { townNamed } from '../../domain/branches/places/gazetteer';
import { pointOfAddress } from '../../domain/branches/places/postcodes';

const SITES = `
  Rhyl LL18, Colwyn Bay LL29, Denbigh LL16, Llandudno LL30, Bangor LL57, Caernarfon LL55,
  Holyhead LL65, Pwllheli LL53, Dolgellau LL40, Wrexham LL11, Mold CH7, Welshpool SY21,
  Aberystwyth SY23, Llandrindod Wells LD1, Brecon LD3, Cardigan SA43, Haverfordwest SA61,
  Carmarthen SA31, Llanelli SA15, Swansea SA1, Bridgend CF31, Merthyr Tydfil CF47, Aberdare CF44,
  Cardiff CF10, Cardiff CF24, Newport NP20, Pontypool NP4, Abergavenny NP7, Newport PO30,
  London EC2V, London W1D, London SE1, London N1, Croydon CR0, Kingston upon Thames KT1,
  Romford RM1, Harrow HA1, Bromley BR1, Enfield EN2, Uxbridge UB8, Watford WD17, St Albans AL1,
  Bishop's Stortford CM23, Chelmsford CM1, Colchester CO1, Southend-on-Sea SS1, Ipswich IP1,
  Bury St Edmunds IP33, Lowestoft NR32, Norwich NR2, Cromer NR27, King's Lynn PE30,
  Peterborough PE1, Cambridge CB2, Ely CB7, Stevenage SG1, Luton LU1, Bedford MK40,
  Milton Keynes MK9, Aylesbury HP20, Oxford OX1, Banbury OX16, Reading RG1, Newbury RG14,
  Basingstoke RG21, Slough SL1, Guildford GU1, Crawley RH10, Brighton BN1, Eastbourne BN21,
  Hastings TN34, Tunbridge Wells TN1, Maidstone ME14, Canterbury CT1, Dover CT16, Chichester PO19,
  Portsmouth PO1, Southampton SO14, Winchester SO23, Salisbury SP1, Bournemouth BH1,
  Dorchester DT1, Yeovil BA20, Bath BA1, Bristol BS1, Bristol BS8, Weston-super-Mare BS23,
  Taunton TA1, Exeter EX4, Barnstaple EX31, Torquay TQ1, Plymouth PL1, St Austell PL25, Truro TR1,
  Penzance TR18, Swindon SN1, Gloucester GL1, Cheltenham GL50, Hereford HR1, Worcester WR1,
  Stratford-upon-Avon CV37, Coventry CV1, Birmingham B2, Birmingham B18, Wolverhampton WV1,
  Shrewsbury SY1, Telford TF3, Stafford ST16, Stoke-on-Trent ST1, Burton upon Trent DE14,
  Derby DE1, Leicester LE1, Northampton NN1, Nottingham NG1, Grantham NG31, Lincoln LN2,
  Boston PE21, Grimsby DN31, Doncaster DN1, Chesterfield S40, Sheffield S1, Huddersfield HD1,
  Wakefield WF1, Bradford BD1, Skipton BD23, Leeds LS1, Harrogate HG1, York YO1, Scarborough YO11,
  Hull HU1, Crewe CW1, Chester CH1, Liverpool L1, Warrington WA1, Stockport SK1, Manchester M2,
  Manchester M4, Bolton BL1, Preston PR1, Blackpool FY1, Lancaster LA1, Kendal LA9,
  Barrow-in-Furness LA14, Carlisle CA3, Middlesbrough TS1, Darlington DL3, Durham DH1,
  Sunderland SR1, Newcastle upon Tyne NE1, Berwick-upon-Tweed TD15`;

const STREETS = ['Market Street', 'Station Road', 'High Street', 'Bridge Street', 'Castle Street'];
const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const TOWN = '09:30-16:30';
const CITY = '09:00-17:00';
const WITH_LUNCH = '09:30-12:30 13:30-15:30';
const WEEKS = [
  [TOWN, TOWN, '10:00-16:30', TOWN, TOWN, '09:00-13:00'],
  [TOWN, TOWN, TOWN, TOWN, TOWN],
  [WITH_LUNCH, WITH_LUNCH, '00:00-00:00', WITH_LUNCH, WITH_LUNCH],
  [CITY, CITY, CITY, '09:00-18:00', CITY, '09:00-16:00'],
];

/** Each code is missing from one branch in so many. */
const SERVICES = {
  CounterServices: 6,
  BusinessCounter: 2,
  ExternalATM: 9,
  QuickDeposit: 3,
  WiFi: 4,
};
const ACCESS = { LevelAccess: 7, InductionLoop: 5, AutomaticDoors: 3, AudioCashMachine: 2 };

const codesFor = (n: number, codes: Record<string, number>) =>
  Object.entries(codes).flatMap(([code, every]) => ((n + 1) % every === 0 ? [] : code));

const hoursOf = (day: string) =>
  day.split(' ').map(span => ({ OpeningTime: span.slice(0, 5), ClosingTime: span.slice(6) }));

function branchAt(site: string, n: number) {
  const [, town = '', district = ''] = /^\s*(.+) (\S+)$/.exec(site) ?? [];
  const inDistrict = pointOfAddress(district);
  const isOneOfSeveral = SITES.split(` ${town} `).length > 2;
  const point = (!isOneOfSeveral && townNamed(town, inDistrict)?.point) || inDistrict;
  return {
    Identification: `CPC-${district}`,
    Name: `Coppice ${town}`,
    Type: 'Physical',
    ServiceAndFacility: codesFor(n, SERVICES),
    Accessibility: codesFor(n, ACCESS),
    Availability: {
      StandardAvailability: {
        Day: WEEKS[n % WEEKS.length]?.map((day, weekday) => ({
          Name: DAYS[weekday],
          OpeningHours: hoursOf(day),
        })),
      },
    },
    // Ofcom keeps this range for fiction.
    ContactInfo: [{ ContactType: 'Phone', ContactContent: `+44-3069990${200 + n}` }],
    PostalAddress: {
      BuildingNumber: String(((13 + n * 37) % 90) + 1),
      StreetName: STREETS[n % STREETS.length],
      TownName: town,
      PostCode: `${district} ${(n % 9) + 1}AA`,
      GeoLocation: { GeographicCoordinates: { Latitude: point?.[0], Longitude: point?.[1] } },
    },
  };
}

/** The network as an Open Banking Branch Locator file. */
export const sampleDirectory = (): string =>
  JSON.stringify({
    data: [{ Brand: [{ BrandName: 'Coppice', Branch: SITES.split(',').map(branchAt) }] }],
  });
