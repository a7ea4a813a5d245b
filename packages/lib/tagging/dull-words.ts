import { wordSet } from "../text/word-set";

const TIMES = `
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat
  january february march april may june july august september october november december
  feb apr jul aug sep sept oct nov dec today tomorrow yesterday tonight morrow morning afternoon
  evening night noon midday midnight day week weekend weekday fortnight month year decade century
  hour minute min second sec moment time while date o'clock am pm a.m p.m future past`;

const VAGUE = `
  thing stuff something anything nothing everything someone anyone everyone somebody anybody nobody
  everybody somewhere anywhere none one other another self way kind sort type lot bit piece part
  couple pair half rest number amount deal plenty dozen bunch load set series range variety total
  side end start beginning top bottom middle front back left right place area spot level point
  line step item example instance case fact matter reason result purpose sense idea thought mind
  question answer problem issue need use help try turn look go change chance choice option detail
  person people man woman guy folk name word note list todo reminder update version page section
  information info effort manner occasion regard respect term aspect factor means order course
  good bad best worst great little much many more most first last next whole own same today's
  hand head body sake behalf mine yours nature thanks thank please hello hi hey dear ok okay yes
  yeah no oh ah um uh hmm wow ugh god lol omg tbh imo idk btw fyi asap tbc tbd etc ps p.s nb e.g i.e vs re`;

const MEASURES = `
  percent cent dollar euro pound penny pence kilo gram litre liter metre meter mile inch foot
  kilometre kilometer degree tbsp tsp tablespoon teaspoon kg km cm mm ml oz lb kb mb gb pdf
  subtotal qty quantity price cash vat gst incl excl amt pcs tel fax ref rounding cashier unit`;

/** Nouns, and words taken for names, that say nothing of what a memory is about. */
export const DULL_WORDS = wordSet(`${TIMES} ${VAGUE} ${MEASURES}`);
