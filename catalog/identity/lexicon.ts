import { wordsOf } from '@eighth-mile/core';

const setOf = (words: string): ReadonlySet<string> => new Set(wordsOf(words));

/** What a company's name may end in without being another company's. No strain starts with one. */
export const COMPANY_WORDS = setOf(`
  co company inc llc ltd corp cannabis brand farm grow lab extract extraction concentrate edible confection vape
  oil thc product manufacturing holding industries innovation provision genetics cultivation`);

/**
 * Words that tell strains, flavours and recipes apart. However often a maker uses one, a name with it is not the
 * name without it, and none is a misspelling of another.
 */
export const TELLING_WORDS = setOf(`
  black blue gold golden green grey lavender orange pink platinum purple red silver violet white yellow rainbow
  acai apple apricot banana berry blackberry blueberry cherry citrus coconut cranberry cucumber dragon fig fruit
  fruity grape grapefruit guava honeydew huckleberry kiwi lemon lime lychee mandarin mango melon papaya passion
  peach pear pineapple plum pomegranate raspberry razz strawberry tangerine tangie tropical watermelon yuzu
  almond banger biscotti bread brownie bubble bubblegum butter cake candy caramel cereal cheese cheesecake chili
  chocolate cider cinnamon cocoa coffee cola cookie cream creme crunch custard espresso float fudge garlic gelato
  ginger gum habanero hazelnut honey jam jelly juice lemonade limeade maple margarita marshmallow milk mint mintz
  mochi muffin nut peanut pepper peppermint pie pop pretzel pudding punch salt salted sherb sherbert sherbet
  slush smoothie soda sorbet spice sugar sundae syrup taffy tart tea toffee truffle vanilla waffle
  bitter cold cool dark diet double extra free fresh frosted frozen hot ice iced mixed sour spicy super sweet
  triple wild smoked toasted vegan
  afghan alien animal breath chem crack dawg diesel dog dream durban face fire fuel funk gas glue gmo gorilla
  gush gushers haze jack kush mac marker og poison runtz skunk skittlez star thai trop wedding widow z zkittlez
  day daytime night nighttime am pm sleep energy focus calm relax relief
  badder crumble crystal diamond isolate kief sauce shatter wax blunt hole donut
  balm bath gel lotion patch salve spray powder lozenge bite bar sucker lollipop hard
  refill kit replacement large medium left right`);

/** Praise that any maker may put in a name, though someone has it as a brand. */
export const SALES_WORDS = setOf(`
  select pure reserve classic elite craft house signature exotic prime value budget choice private original legacy
  natural organic indoor outdoor greenhouse sun grown artisan essential exclusive limited supreme ultra high
  best good fine daily local batch quality`);

/** Spellings of one word that no rule would guess. */
export const SAME_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    batter: 'badder',
    budder: 'badder',
    choc: 'chocolate',
    creme: 'cream',
    raz: 'razz',
    sherbert: 'sherbet',
    sherb: 'sherbet',
    gsc: 'girl scout cooky',
    gdp: 'grand daddy purple',
  }),
);
