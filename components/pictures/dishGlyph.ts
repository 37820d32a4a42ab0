import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Cookie from 'lucide-react-native/icons/cookie';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import IceCreamBowl from 'lucide-react-native/icons/ice-cream-bowl';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import type { Glyph } from '../base/Icon';

// The kind of dish comes before what is in it: chicken soup is a soup.
const DISHES: [RegExp, Glyph][] = [
  [/soup|suppe|sopa|zuppa|soep|broth|ramen|noodle|chowder|porridge/i, Soup],
  [/sala[dt]|slaw/i, Salad],
  [
    /stew|curry|chili|casserole|eintopf|risotto|\bdal\b|brais|rag[uùo]/i,
    CookingPot,
  ],
  [/pizza|flatbread/i, Pizza],
  [/sandwich|burger|toast\b|\bwrap|taco/i, Sandwich],
  [/cookie|biscuit|keks|shortbread|brownie/i, Cookie],
  [/fish|fisch|salmon|tuna|\bcod\b|trout|shrimp|prawn|poisson/i, Fish],
  [/chicken|turkey|duck|huhn|hähnchen|poulet|pollo/i, Drumstick],
  [/beef|steak|pork|lamb|\brind|schwein|sausage|meat/i, Beef],
  [/cake|kuchen|tart|torte|\bpie\b|gâteau|crumble|muffin/i, CakeSlice],
  [/ice cream|pudding|mousse|sorbet|custard/i, IceCreamBowl],
  [/bread|brot|\bbuns?\b|croissant|scone|focaccia|dough/i, Croissant],
  [/\beggs?\b|omelet|frittata|shakshuka/i, EggFried],
  [/pasta|spaghetti|lasagn|orzo|\brice\b|nudel|couscous|\boat/i, Wheat],
  [/smoothie|lemonade|cocktail|juice/i, CupSoda],
  [/\bjam\b|berr|cherr|plum|fruit/i, Cherry],
  [/carrot|vegetable|gemüse|potato|squash/i, Carrot],
];

export const dishGlyph = (title: string) =>
  DISHES.find(([words]) => words.test(title))?.[1] ?? Utensils;
