import { wordSet } from "../../text/word-set";

/** Everyday nouns that the dictionary, drawn from older American print, lacks or reads otherwise. */
export const EXTRA_NOUNS = wordSet(`
  app blog broadband data dataset download ebook email emoji gym hashtag inbox internet login media
  meetup newsletter password physio playlist podcast screenshot selfie smartphone sourdough
  spreadsheet standup startup takeaway tram upload voicemail webinar webpage website wifi workflow
  api atm ceo cv faq gps id med pdf sms tv url usb
  boardwalk holly hyacinth lorry patty reed rosemary ruby tiara viola`);

/** These stand before a person's name and are no part of it. */
export const TITLES = wordSet(`
  mr mrs ms mx miss madam madame monsieur dr doctor prof professor sir dame lord lady king queen
  prince princess duke duchess earl baron count president senator sen governor gov mayor minister
  secretary chancellor chairman ambassador judge justice commissioner councillor alderman officer
  captain capt colonel col major general gen lieutenant lt sergeant sgt admiral chief director
  coach nurse rev reverend pastor rabbi imam sheikh bishop pope aunt auntie uncle cousin`);

/** With a capital and no "my" before them, these are what the owner calls someone. */
export const RELATIVES = wordSet(`
  mum mom mummy mommy mama dad daddy papa gran granny grandma grandad granddad grandpa nan nana`);

/** Lower-case words that stand within a name. */
export const PARTICLES = wordSet(
  "al bin da das de del della der di do dos du el ibn la le van von",
);

/** A name that starts with one of these is a place. */
export const PLACE_OPENERS = wordSet(`
  cape east eastern fort isle lake las loch los mount mt north northern port rio rua rue san santa
  são south southern west western`);

/** A name whose head is one of these is a place. */
export const PLACE_HEADS = wordSet(`
  abbey airport alley arena ave avenue bakery bar bay beach blvd boulevard bridge building cafe café
  canal canyon castle cathedral chapel church city close coast common county court cove creek crescent
  desert diner district dock drive falls farm field fields forest garden gardens gate gorge green
  grill grove gulf hall harbor harbour heath heights highway hill hills hotel house inn island
  islands kingdom lake lane lido mall market meadow moor mountain mountains museum ocean palace park
  peninsula pier plaza province quay rd republic reservoir restaurant ridge river road sea springs
  square st stadium states station strait street tavern terrace theater theatre tower town trail
  valley village wharf wood woods yard`);

/** A name whose head is one of these is an organization. */
export const ORGANIZATION_HEADS = wordSet(`
  academy administration agency airlines airways alliance archives army assembly associates
  association authority bank board books bureau center centers centre choir clinic club co college
  commission committee company congress corp corporation corps council department dept
  division energy fc federation force foundation fund gallery gmbh group guild herald holdings
  hospital inc industries institute institutes institution insurance journal lab laboratory labs
  league library llc llp ltd ministry motors nations navy network news office orchestra
  organisation organization parliament partners party plc police post press school senate service
  services society solutions studio studios systems team technologies times trust union university`);

/** Words just before a place. */
export const BEFORE_PLACES = wordSet(`
  across around in inside into near outside reached throughout toward towards via visit visited
  visiting`);

/** With "to", "from" or "at" between, words before a place. */
export const JOURNEYS = wordSet(`
  arrive arrived back boat bus came coach come coming cycled drive driving drove ferry flew flight
  flights fly flying go goes going gone got headed heading hike hiked home journey landed move moved
  moving off out over return returned ride road rode route sailed stay stayed staying taxi thence
  ticket tickets train tram travel traveled traveling travelled travelling trip up walk walked
  walking way went`);

/** Words just before a person. */
export const BEFORE_PEOPLE = wordSet(`
  ask asked boss brother call colleague daughter dear email emailed friend hello hey hi husband
  invite invited meet met neighbor neighbour partner phoned rang remind ring sister son teacher tell
  text texted thank thanked thanks told wife with`);

/** Words just after a person. */
export const AFTER_PEOPLE = wordSet(`
  agreed agrees asked asks believes brought called came cooked emailed explained feels felt gave
  herself himself jr knew knows laughed likes loved loves mentioned phoned rang reckons replied said
  says showed sr suggested suggests texted thinks thought told wanted wants who writes wrote`);

/** Words just after an organization. */
export const AFTER_ORGANIZATIONS = wordSet(`
  account announced announces board customers employee employees executive executives headquarters
  leader leaders leadership member members official officials shareholders shares spokesman
  spokesperson spokeswoman staff stock`);

/** With "at", "for" or "of" between, words before an organization. */
export const JOBS = wordSet(`
  analyst career ceo chairman director employee employees engineer founder internship interview job
  manager member members spokesman spokesperson worked working works`);

/** What a place is called beside its name: "the village of Odeceixe", "the Minho region". */
export const AREAS = wordSet(`
  airport area beach border capital city coast district east island neighborhood neighbourhood north
  outskirts province region residents south station streets suburb town valley village west`);
