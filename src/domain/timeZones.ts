import { compareNames } from './text';
import { isValidTimeZone } from './time';
import { formatTimeZone } from './timeFormat';

/** Hermes has no Intl.supportedValuesOf. Each value names the region that a search also matches. */
const TIME_ZONE_REGIONS: Record<string, string> = {
  'Africa/Accra': 'Ghana, Senegal',
  'Africa/Algiers': 'Algeria, Tunisia',
  'Africa/Cairo': 'Egypt',
  'Africa/Casablanca': 'Morocco',
  'Africa/Johannesburg': 'South Africa, Zimbabwe',
  'Africa/Lagos': 'Nigeria, Cameroon',
  'Africa/Nairobi': 'Kenya, Ethiopia, Tanzania',
  'America/Anchorage': 'US Alaska',
  'America/Bogota': 'Colombia, Ecuador, Panama',
  'America/Buenos_Aires': 'Argentina, Uruguay',
  'America/Caracas': 'Venezuela, Bolivia',
  'America/Chicago': 'US Central: Dallas, Houston, Minneapolis',
  'America/Denver': 'US Mountain: Albuquerque, Salt Lake City',
  'America/Edmonton': 'Canada Mountain: Calgary',
  'America/Guatemala': 'Costa Rica, El Salvador, Honduras',
  'America/Halifax': 'Canada Atlantic, Bermuda',
  'America/Havana': 'Cuba',
  'America/Jamaica': 'Kingston',
  'America/Lima': 'Peru',
  'America/Los_Angeles': 'US Pacific: San Francisco, Seattle, Las Vegas',
  'America/Mexico_City': 'Mexico',
  'America/New_York': 'US Eastern: Atlanta, Boston, Miami, Washington',
  'America/Phoenix': 'US Arizona',
  'America/Port-au-Prince': 'Haiti',
  'America/Puerto_Rico': 'San Juan, Dominican Republic, Trinidad',
  'America/Regina': 'Canada Saskatchewan',
  'America/Santiago': 'Chile',
  'America/Sao_Paulo': 'Brazil',
  'America/St_Johns': 'Canada Newfoundland',
  'America/Tijuana': 'Mexico Baja California',
  'America/Toronto': 'Canada Eastern: Montreal, Ottawa',
  'America/Vancouver': 'Canada Pacific',
  'America/Winnipeg': 'Canada Central',
  'Asia/Bangkok': 'Thailand, Vietnam, Cambodia',
  'Asia/Beirut': 'Lebanon',
  'Asia/Dhaka': 'Bangladesh',
  'Asia/Dubai': 'United Arab Emirates, Armenia',
  'Asia/Hong_Kong': 'Hong Kong, Macau',
  'Asia/Jakarta': 'Indonesia',
  'Asia/Jerusalem': 'Israel',
  'Asia/Kabul': 'Afghanistan',
  'Asia/Karachi': 'Pakistan, Uzbekistan',
  'Asia/Kathmandu': 'Nepal',
  'Asia/Kolkata': 'India, Sri Lanka: Delhi, Mumbai, Colombo',
  'Asia/Manila': 'Philippines',
  'Asia/Riyadh': 'Saudi Arabia, Iraq, Jordan, Qatar',
  'Asia/Seoul': 'South Korea',
  'Asia/Shanghai': 'China: Beijing',
  'Asia/Singapore': 'Singapore, Malaysia',
  'Asia/Taipei': 'Taiwan',
  'Asia/Tehran': 'Iran',
  'Asia/Tokyo': 'Japan',
  'Asia/Yangon': 'Myanmar',
  'Atlantic/Azores': 'Portugal',
  'Atlantic/Reykjavik': 'Iceland',
  'Australia/Adelaide': 'South Australia',
  'Australia/Brisbane': 'Australia Queensland',
  'Australia/Darwin': 'Australia Northern Territory',
  'Australia/Perth': 'Western Australia',
  'Australia/Sydney': 'Australia: Canberra, Melbourne',
  'Europe/Amsterdam': 'Netherlands, Belgium',
  'Europe/Athens': 'Greece, Romania, Bulgaria',
  'Europe/Berlin': 'Germany, Austria, Switzerland',
  'Europe/Dublin': 'Ireland',
  'Europe/Helsinki': 'Finland, Estonia, Latvia, Lithuania',
  'Europe/Istanbul': 'Turkey',
  'Europe/Kyiv': 'Ukraine',
  'Europe/Lisbon': 'Portugal',
  'Europe/London': 'United Kingdom (UK)',
  'Europe/Madrid': 'Spain',
  'Europe/Moscow': 'Russia, Belarus',
  'Europe/Paris': 'France',
  'Europe/Rome': 'Italy, Croatia, Serbia',
  'Europe/Stockholm': 'Sweden, Norway, Denmark',
  'Europe/Warsaw': 'Poland, Czechia, Hungary',
  'Pacific/Auckland': 'New Zealand',
  'Pacific/Fiji': 'Suva',
  'Pacific/Guam': 'Northern Mariana Islands',
  'Pacific/Honolulu': 'US Hawaii',
  'Pacific/Pago_Pago': 'American Samoa',
};

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  region: string;
}

function getTimeZoneCity(timeZone: string): string {
  return formatTimeZone(timeZone).replace(/ time$/, '');
}

function listSearchWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return unaccentedText
    .toLowerCase()
    .split(/[\s/_,:().-]+/)
    .filter(Boolean);
}

/** Lists `preferredTimeZones` first, then the others by city. Each word of `query` is a prefix. */
export function searchTimeZones(query: string, preferredTimeZones: string[]): TimeZoneOption[] {
  const queryWords = listSearchWords(query);
  const knownTimeZones = Object.keys(TIME_ZONE_REGIONS)
    .filter(isValidTimeZone)
    .sort((first, second) => compareNames(getTimeZoneCity(first), getTimeZoneCity(second)));
  return [...new Set([...preferredTimeZones, ...knownTimeZones])]
    .map((timeZone) => ({
      timeZone,
      city: getTimeZoneCity(timeZone),
      region: TIME_ZONE_REGIONS[timeZone] ?? '',
    }))
    .filter(({ timeZone, region }) => {
      const words = listSearchWords(`${timeZone} ${region} time`);
      return queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
    });
}
