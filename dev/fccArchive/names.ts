import { sampleInteger, sampleItem, sampleRank, type Random } from './random';

const COMMON_LAST_NAMES = (
  'Smith,Johnson,Miller,Brown,Williams,Jones,Davis,Anderson,Wilson,Taylor,Martin,Moore,Thompson,White,Clark,' +
  'Thomas,Nelson,Baker,Hall,Allen,Harris,Young,Lee,Lewis,King,Wright,Adams,Walker,Hill,Roberts,Campbell,' +
  "Garcia,Peterson,Rodriguez,Murphy,Schmidt,McDonald,O'Brien,Nguyen,Van Dyke,O'Connor,De La Cruz,Muñoz"
).split(',');
const COMMON_FIRST_NAMES = (
  'John,James,Robert,David,Michael,William,Richard,Thomas,Charles,Mark,Joseph,Paul,Daniel,Donald,Steven,' +
  'Kenneth,Gary,Christopher,Brian,George,Ronald,Mary,Edward,Matthew,Andrew,Scott,Eric,Linda,Patricia,Susan,' +
  'Barbara,Elizabeth,Jose,Karen,Jennifer,Patrick,Nancy,Sarah,Carlos,Pat,Mary Ann,José'
).split(',');
const ONSETS = 'B Br C Ch D F G Gr H J K L M N P R S Sh St T V W'.split(' ');
const RIMES = 'al an ar ash el en er est il in ir ol on or ow ul um ur'.split(' ');
const INFIXES = ',a,e,i,o,ing,ber,der,ken,ler,man,ner,ris,ten,ter,ven,wick,zel,by,co,di'.split(',');
const LAST_NAME_ENDINGS =
  'son ton man ley er ez ski berg ford well wood field ini ett ard ner by ham ock stein dale ova quist more'.split(
    ' ',
  );
const FIRST_NAME_ENDINGS = 'a en o ie y ina ard ic ette on el is'.split(' ');
const STREET_TYPES = 'St,Rd,Dr,Ave,Ln,Ct,Way,Street,Road,Drive,Creek Rd,Ave Apt 2'.split(',');
const CLUB_TYPES = ['Amateur Radio Club', 'County ARES', 'Repeater Association', 'Valley Contest Group'];

/** Maps `rank` to a pronounceable name by reading it as a mixed-radix number of syllables. */
function composeName(rank: number, endings: readonly string[]): string {
  const rimeIndex = Math.floor(rank / ONSETS.length);
  const endingIndex = Math.floor(rimeIndex / RIMES.length);
  const infixIndex = Math.floor(endingIndex / endings.length);
  const onsetIndex = rank % ONSETS.length;
  return (
    ONSETS[onsetIndex]! +
    RIMES[(rimeIndex + onsetIndex) % RIMES.length]! +
    INFIXES[infixIndex % INFIXES.length]! +
    endings[(endingIndex + onsetIndex + (rimeIndex % RIMES.length) * 5) % endings.length]!
  );
}

/** The most common of 200,000 last names has a share of 0.8%, and the first thousand have 45%. */
export function sampleLastName(random: Random): string {
  const rank = sampleRank(random, 200_000, 12);
  return rank < COMMON_LAST_NAMES.length ? COMMON_LAST_NAMES[rank]! : composeName(rank, LAST_NAME_ENDINGS);
}

/** The most common of 5,000 first names has a share of 3%. */
export function sampleFirstName(random: Random): string {
  const rank = sampleRank(random, 5_000, 4);
  return rank < COMMON_FIRST_NAMES.length ? COMMON_FIRST_NAMES[rank]! : composeName(rank, FIRST_NAME_ENDINGS);
}

export function sampleStreet(random: Random): string {
  const streetName = composeName(sampleInteger(random, 30_000), LAST_NAME_ENDINGS);
  return `${1 + sampleInteger(random, 12_000)} ${streetName} ${sampleItem(random, STREET_TYPES)}`;
}

export function sampleClubName(random: Random): string {
  return `${composeName(sampleInteger(random, 30_000), LAST_NAME_ENDINGS)} ${sampleItem(random, CLUB_TYPES)}`;
}
