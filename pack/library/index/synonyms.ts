function groups(text: string): string[][] {
  return text
    .split(/[;\n]/)
    .map((group) => group.trim().split(' '))
    .filter((group) => group.length > 1);
}

/** Words that can stand for each other in any school question. Each group is indexed as its first. */
export const SAME = groups(`
  0 zero; 1 one; 2 two ii; 3 three iii; 4 four iv; 5 five; 6 six; 7 seven vii; 8 eight viii; 9 nine
  10 ten; 11 eleven; 12 twelve; 13 thirteen; 14 fourteen xiv; 15 fifteen; 16 sixteen xvi; 17 seventeen
  18 eighteen; 19 nineteen; 20 twenty; 30 thirty; 40 forty; 50 fifty; 60 sixty; 70 seventy; 80 eighty
  90 ninety; 100 hundred; 1000 thousand
  first 1st; second 2nd; third 3rd; fourth 4th; fifth 5th; sixth 6th; seventh 7th; eighth 8th; ninth 9th
  tenth 10th; eleventh 11th; twelfth 12th; thirteenth 13th; fourteenth 14th; fifteenth 15th; sixteenth 16th
  seventeenth 17th; eighteenth 18th; nineteenth 19th; twentieth 20th
  large big; larger bigger; largest biggest; smallest littlest tiniest; closest nearest; farthest furthest
  fastest quickest; start begin; happen occur; child children kid; man men; woman women; foot feet ft
  tooth teeth; mouse mice; goose geese; louse lice; ox oxen; knife knives; wife wives; go goes
  bacteria bacterium; fungus fungi; nucleus nuclei; mitochondria mitochondrion; cactus cacti; radius radii
  vertex vertices; matrix matrices; larva larvae; alveoli alveolus; stomata stoma; algae alga; villi villus
  stimulus stimuli; phenomenon phenomena; hypothesis hypotheses; parenthesis parentheses; antenna antennae
  vertebra vertebrae; phylum phyla; spectrum spectra; criterion criteria; pupa pupae; die dies died dying
  math maths mathematics; calculus calc; trigonometry trig trigonometric; chemistry chem; economics econ
  statistics stats; psychology psych; government govt gov; laboratory lab; veterinarian vet; mount mt
  television tv; airplane aeroplane; bicycle bike; telephone phone; photograph photo; refrigerator fridge
  hippopotamus hippo; rhinoceros rhino; dinosaur dino; chimpanzee chimp; carbohydrate carb; mother mom mum
  father dad; stomach tummy; rabbit bunny; urine pee; centimeter cm; millimeter mm; kilometer km
  kilogram kg; milliliter ml; ounce oz; pound lb lbs; maximum max; aluminum aluminium; sulfur sulphur
  temperature temp; equation eq eqn; vocabulary vocab; average avg; information info; biology bio
  cesium caesium; gray grey; practice practise; defense defence; mold mould; program programme; plow plough
  esophagus oesophagus; hemoglobin haemoglobin; fetus foetus; estrogen oestrogen; vs versus; junior jr
`);

/** Everyday words beside the words that a lesson would use. They earn part of a match. */
export const NEAR = groups(`
  make create produce form build; invent create develop design; discover find; find calculate compute solve
  write author; paint artist; compose write; build construct; start cause; start found establish; end stop finish
  eat food diet feed; live habitat home; baby young; kill die death; kill assassinate murder; win defeat victory
  job function role purpose; kind type sort; part structure component; step stage phase; way method technique
  formula equation; rule law principle; idea theory; mean meaning definition; mean symbolize represent stand
  lesson moral theme message; summary plot story; book novel story; important significance matter famous
  reason cause; effect result impact consequence; help aid; need require; use purpose; show represent indicate
  large size huge; small little tiny; tall height high; tallest highest; long length; far distance away
  fast speed quick; heavy weigh weight; hot temperature heat warm; cold cool temperature; deep depth; old age
  wide width; same equal alike identical; different unlike; change turn become convert transform
  move travel motion; spin rotate turn; orbit revolve circle; fall drop; rise increase; decrease reduce drop
  join combine connect link; split divide separate; keep store hold; give provide supply; get receive obtain
  release emit; carry transport; protect defend guard; stop prevent block; choose elect pick select
  multiply times; subtract minus; add plus sum; average mean; corner vertex; top upper above; bottom lower below
  middle center; outside outer; inside inner; power exponent; log logarithm; graph chart plot
  sick ill illness disease; germ bacteria virus microbe; bug insect; stink smell odor; poop waste feces
  breathe breath air; sea ocean; dirt soil; rock stone; sun sunlight solar sunshine; moon lunar; rain precipitation
  earth world; people person human; animal creature organism; country nation; city town; leader ruler king
  america american united; britain british england english; money currency; talk speak say; speak language
  boat ship; house home dwelling; make invent; symbol stand; destroy ruin; revolution orbit; absorb take
  die death dead kill stab; collide meet push; largest greatest most; talk conversation; hair fur; test measure
  man person; woman person; boy guy male man; girl female woman
  picture image drawing; song music tune; sound noise; sleep rest; scared afraid fear; right correct; wrong incorrect
`);
