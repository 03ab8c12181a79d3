import type { Palette } from '../drawing';
import { views } from './part';

// u upper arm, a forearm, p thigh and k shin are dressed by the shirt. s is a hand and f a shoe.
// A capital is the same in shade. Each list is indexed by stride.

export const SHOES: Palette = { f: '#F7F1E3', F: '#C4BBA8' };

export const ARMS = [
  views(
    9,
    `
      ...u......u...  ..............  ...u......u...
      ..uu......uu..  ......UU......  ..uu......uu..
      ..aa......aa..  ......AA......  ..aa......aa..
      ..ss......ss..  ......ss......  ..ss......ss..
    `,
  ),
  views(
    9,
    `
      ...u......u...  ..............  ...u......u...
      ..uu......uu..  .....UU.......  ..uu......uu..
      ..ss......aa..  ...AAA....SS..  ..aa......ss..
      ..........aa..  ..ss..........  ..aa..........
      ..........ss..  ..............  ..ss..........
    `,
  ),
  views(
    9,
    `
      ...u......u...  ..............  ...u......u...
      ..uu......uu..  .......UU.....  ..uu......uu..
      ..aa......ss..  ...S....AAss..  ..ss......aa..
      ..aa..........  ..SS..........  ..........aa..
      ..ss..........  ..............  ..........ss..
    `,
  ),
] as const;

export const LEGS = [
  views(
    14,
    `
      ....pppppp....  .....Pppp.....  ....pppppp....
      ....pp..pp....  .....Pppp.....  ....pp..pp....
      ....kk..kk....  .....Kkk......  ....kk..kk....
      ...fff..fff...  .....Fffff....  ...Fff..ffF...
    `,
  ),
  views(
    14,
    `
      ....pppppp....  ....PPpppp....  ....pppppp....
      ....pp..PP....  ...PPP..ppp...  ....PP..pp....
      ....kk..FF....  ..FKK....kk...  ....FF..kk....
      ....fff.......  ..FF.....fff..  .......fff....
    `,
  ),
  views(
    14,
    `
      ....pppppp....  ....ppppPP....  ....pppppp....
      ....PP..pp....  ...ppp..PPP...  ....pp..PP....
      ....FF..kk....  ..fkk....KK...  ....kk..FF....
      .......fff....  ..ff.....FFF..  ....fff.......
    `,
  ),
] as const;
