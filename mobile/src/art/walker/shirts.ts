import type { Palette } from '../drawing';
import { views, type Choices, type Views } from './part';

// t the chosen colour, T its shade, w a trim that shows against it, d denim, D its shade, b button.

export interface Shirt {
  views: Views;
  /** The palette key that each stretch of the limbs takes under this shirt. */
  limbs: Readonly<Record<string, string>>;
}

export const DENIM: Palette = { d: '#4A72B0', D: '#345286', b: '#FFD23F' };

const SHORT_SLEEVES = { u: 't', U: 'T', a: 's', A: 's' };
const LONG_SLEEVES = { u: 't', U: 'T', a: 'T', A: 'T' };
const BARE_ARMS = { u: 's', U: 's', a: 's', A: 's' };
const SHORTS = { p: 'd', P: 'D', k: 's', K: 'S' };
const TROUSERS = { p: 'd', P: 'D', k: 'd', K: 'D' };
const BARE_LEGS = { p: 's', P: 'S', k: 's', K: 'S' };

const T_SHIRT: Shirt = {
  limbs: { ...SHORT_SLEEVES, ...SHORTS },
  views: views(
    9,
    `
      ....tTTTTt....  .....ttTT.....  ....tttttt....
      ....tttttt....  ....tttttt....  ....tttttt....
      ....ttwwtt....  ....tttttw....  ....tttttt....
      ....tttttt....  ....tttttt....  ....tttttt....
      ....TttttT....  ....Tttttt....  ....TttttT....
    `,
  ),
};

const STRIPES: Shirt = {
  limbs: { ...SHORT_SLEEVES, ...TROUSERS },
  views: views(
    9,
    `
      ....tttttt....  .....tttt.....  ....tttttt....
      ....wwwwww....  ....wwwwww....  ....wwwwww....
      ....tttttt....  ....tttttt....  ....tttttt....
      ....wwwwww....  ....wwwwww....  ....wwwwww....
      ....tttttt....  ....tttttt....  ....tttttt....
    `,
  ),
};

const DUNGAREES: Shirt = {
  limbs: { ...SHORT_SLEEVES, u: 'w', U: 'w', p: 't', P: 'T', k: 't', K: 'T' },
  views: views(
    9,
    `
      ....wTwwTw....  .....TwwT.....  ....wTwwTw....
      ....wbttbw....  ....Twwwtb....  ....wwTTww....
      ....wttttw....  ....Twwwtt....  ....wttttw....
      ....ttTTtt....  ....tttttt....  ....tttttt....
      ....tttttt....  ....tttttt....  ....tTttTt....
    `,
  ),
};

const VEST: Shirt = {
  limbs: { ...BARE_ARMS, ...SHORTS },
  views: views(
    9,
    `
      ....tSSSSt....  .....ttSS.....  ....stSSts....
      ....ttsstt....  ....tttttt....  ....stttts....
      ....tttttt....  ....tttttt....  ....tttttt....
      ....tttttt....  ....tttttt....  ....tttttt....
      ....TTTTTT....  ....TTTTTT....  ....TTTTTT....
    `,
  ),
};

const JACKET: Shirt = {
  limbs: { ...LONG_SLEEVES, ...TROUSERS },
  views: views(
    9,
    `
      ....TTwwTT....  ....TTTTw.....  ....TTTTTT....
      ....tTwwTt....  ....tttttw....  ....tTTTTt....
      ....ttwwtt....  ....tttttw....  ....tttttt....
      ....ttwwtt....  ....tttttw....  ....tttttt....
      ....ttDDtt....  ....TTTTTD....  ....TTTTTT....
    `,
  ),
};

const DRESS: Shirt = {
  limbs: { ...SHORT_SLEEVES, ...BARE_LEGS },
  views: views(
    9,
    `
      ....twSSwt....  .....tttw.....  ....twwwwt....
      ....ttwwtt....  ....tttttt....  ....tttttt....
      ....tttttt....  ....tttttt....  ....tttttt....
      ....TTTTTT....  ....TTTTTT....  ....TTwwTT....
      ...tttttttt...  ...tttttttt...  ...ttwttwtt...
      ..ttTttttTtt..  ..ttTtttTtt...  ..ttTttttTtt..
      ..twtwttwtwt..  ..twtwtwtwt...  ..twtwttwtwt..
    `,
  ),
};

export const SHIRTS: Choices<Shirt> = [T_SHIRT, STRIPES, DUNGAREES, VEST, JACKET, DRESS];
